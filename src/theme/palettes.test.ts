import { palettes, tones, type ColorName } from './palettes';

function computeLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((start) => parseInt(hexColor.slice(start, start + 2), 16) / 255)
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first: string, second: string) {
  const luminances = [first, second].map(
    (color) => computeLuminance(color) + 0.05,
  );
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_COLORS = [
  'text',
  'textMuted',
  'primary',
  'success',
  'warning',
  'danger',
] as const;
const SURFACE_COLORS = [
  'background',
  'surface',
  'surfaceAlt',
  'primarySoft',
] as const;
const COLOR_PAIRS: [ColorName, ColorName][] = [
  ...TEXT_COLORS.flatMap((text) =>
    SURFACE_COLORS.map((surface): [ColorName, ColorName] => [text, surface]),
  ),
  ...Object.values(tones).map((tone): [ColorName, ColorName] => [
    tone.foreground,
    tone.background,
  ]),
  ['onPrimary', 'primary'],
  ['onBanner', 'banner'],
  ['onBanner', 'bannerDeep'],
  ['onBanner', 'bannerNeutral'],
  ['onBanner', 'bannerSuccess'],
  ['surface', 'success'],
  ['textMuted', 'warningSoft'],
  ['textMuted', 'dangerSoft'],
  ['onHazard', 'hazard'],
  ['surface', 'danger'],
];

describe.each(Object.entries(palettes))('%s palette', (_scheme, palette) => {
  test.each(COLOR_PAIRS)(
    '%s on %s has a contrast of at least 4.5',
    (foreground, background) => {
      expect(
        computeContrast(palette[foreground], palette[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
