export const common = {
  appName: 'Chimeway',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  openSettings: 'Open settings',
  rename: 'Rename',
  retry: 'Try again',
  save: 'Save',
  undo: 'Undo',
  saveFailed:
    'That couldn’t be saved. Check that your phone has free space, then try again.',
  quantity: '{{value}} {{unit}}',
  units: { m: 'm', km: 'km', ft: 'ft', mi: 'mi' },
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  kilobytes: '{{value}} KB',
  megabytes: '{{value}} MB',
  tabs: {
    ride: 'Ride',
    saved: 'Saved',
    hazards: 'Hazards',
    settings: 'Settings',
  },
  map: {
    credit: '© OpenStreetMap contributors',
    yourPosition: 'Your position',
    destination: 'Destination',
    start: 'Start of the route',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your places, routes and marks are safe on this phone.',
    action: 'Back to the map',
  },
  startFailure: {
    title: 'Chimeway couldn’t start',
    message:
      'Your saved data couldn’t be opened. Check that your phone has free space, then try again.',
  },
} as const;
