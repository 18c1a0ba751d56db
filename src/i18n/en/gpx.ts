export const gpx = {
  import: 'Import GPX',
  importing: 'Importing {{fileName}}…',
  share: 'Share as GPX',
  shareFailed:
    'The file couldn’t be shared. Check that your phone has free space, then try again.',
  imported: 'Route imported',
  serverUnreachable:
    'It has no street names, because Chimeway couldn’t be reached. To get them, import it again later.',
  undecodableName:
    'Some letters of its name couldn’t be read, so it has the file’s name instead. You can rename it.',
  longestOfSeveral:
    'This file holds {{count}} separate routes. The longest was imported.',
  failedTitle: 'Couldn’t import this file',
  errors: {
    empty: '“{{fileName}}” is empty. Download or export it again.',
    tooLarge:
      '“{{fileName}}” is {{size}}, and the limit is {{maxSize}}. Export it without times and sensor data, or split it into stages.',
    notGpx:
      '“{{fileName}}” isn’t a GPX file, or was saved in a text format that Chimeway can’t read. Unzip it if it’s zipped, or export the route as GPX from the app that made it.',
    damaged:
      '“{{fileName}}” is damaged or cut short. Download or export it again.',
    invalidPoint:
      'Point {{pointNumber}} in “{{fileName}}” has no valid latitude and longitude. Export the route again.',
    noLine:
      '“{{fileName}}” has no track or route to follow. Export it again as a track.',
    tooShort:
      'The route in “{{fileName}}” is shorter than {{minLength}}, so there’s nothing to ride.',
    tooLong:
      'The route in “{{fileName}}” is {{length}} long, and the limit is {{maxLength}}. Split it into stages.',
    unexpected:
      'The file couldn’t be opened or saved. Check that it’s on your phone and that there’s free space, then try again.',
  },
} as const;
