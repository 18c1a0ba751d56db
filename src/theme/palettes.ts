export type ColorScheme = 'light' | 'dark';

/** The bell is a physical object, drawn alike in both schemes. */
const bellColors = {
  bellBody: '#0F141B',
  bellDomeLight: '#FFFFFF',
  bellDomeShade: '#9AA5B4',
  bellLedOff: '#3C4552',
  bellLight: '#5CA0FF',
  bellLightSuccess: '#3FD98F',
  bellLightReroute: '#B58CFF',
};

const light = {
  ...bellColors,
  primary: '#1463E6',
  onPrimary: '#FFFFFF',
  primarySoft: '#EDF3FE',
  banner: '#1463E6',
  bannerDeep: '#0F4DB4',
  bannerNeutral: '#3C4552',
  bannerSuccess: '#13754B',
  onBanner: '#FFFFFF',
  success: '#13754B',
  successSoft: '#E3F5EB',
  hazard: '#FFB020',
  onHazard: '#3A2600',
  warning: '#8A5300',
  warningSoft: '#FFF1D6',
  danger: '#C5221F',
  dangerSoft: '#FCE8E6',
  text: '#171C23',
  textMuted: '#5B6470',
  background: '#F7F8FA',
  surface: '#FFFFFF',
  surfaceAlt: '#EFF1F5',
  border: '#E1E4E9',
  borderStrong: '#C3C9D2',
  scrim: 'rgba(15, 20, 28, 0.5)',
  mapLand: '#F4F3EF',
  mapGreen: '#D5EBCB',
  mapWater: '#AFD6F0',
  mapBuilding: '#E6E3DC',
  mapStreet: '#FFFFFF',
  routeMuted: '#9DBDF2',
  routeCasing: '#FFFFFF',
  markerRing: '#FFFFFF',
  pin: '#D93025',
  wayCycleway: '#1E9E68',
  wayQuietStreet: '#96D7B7',
  wayCycleLane: '#F2C14E',
  wayMainRoad: '#E8823A',
  wayOther: '#A9B1BD',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...bellColors,
  primary: '#6FA8FF',
  onPrimary: '#0E2447',
  primarySoft: '#1D2F4D',
  banner: '#1463E6',
  bannerDeep: '#0F4DB4',
  bannerNeutral: '#3C4552',
  bannerSuccess: '#13754B',
  onBanner: '#FFFFFF',
  success: '#6FD3A3',
  successSoft: '#1A3329',
  hazard: '#FFB020',
  onHazard: '#3A2600',
  warning: '#FFC860',
  warningSoft: '#3A2E14',
  danger: '#FF8A80',
  dangerSoft: '#3E2323',
  text: '#EDF0F4',
  textMuted: '#AAB2BD',
  background: '#14181E',
  surface: '#20262F',
  surfaceAlt: '#2E3641',
  border: '#3C4552',
  borderStrong: '#596373',
  scrim: 'rgba(0, 0, 0, 0.65)',
  mapLand: '#1B2027',
  mapGreen: '#1C2F29',
  mapWater: '#14304A',
  mapBuilding: '#252B34',
  mapStreet: '#39414C',
  routeMuted: '#3F5F92',
  routeCasing: '#0E2447',
  markerRing: '#FFFFFF',
  pin: '#FF6B5E',
  wayCycleway: '#3FBF86',
  wayQuietStreet: '#2F7A5A',
  wayCycleLane: '#D9AC45',
  wayMainRoad: '#E8823A',
  wayOther: '#7C8695',
};

export const palettes: Record<ColorScheme, Palette> = { light, dark };

/** The foreground and background colour of each tinted element. */
export const tones = {
  primary: { foreground: 'primary', background: 'primarySoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  neutral: { foreground: 'textMuted', background: 'surfaceAlt' },
} as const satisfies Record<
  string,
  { foreground: ColorName; background: ColorName }
>;

export type Tone = keyof typeof tones;
