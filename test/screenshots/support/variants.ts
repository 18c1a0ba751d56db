export interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  textScale: number;
  /** The variant applies only while a text field has the focus. */
  needsKeyboard?: boolean;
}

const SMALL_PHONE = { width: 360, height: 640 };
const KEYBOARD_HEIGHT = 260;

export const LIGHT_VARIANT: Variant = {
  name: 'light',
  colorScheme: 'light',
  viewport: { width: 430, height: 932 },
  textScale: 1,
};

const VARIANTS: Variant[] = [
  LIGHT_VARIANT,
  { ...LIGHT_VARIANT, name: 'dark', colorScheme: 'dark' },
  { ...LIGHT_VARIANT, name: 'small', viewport: SMALL_PHONE },
  { ...LIGHT_VARIANT, name: 'large-text', viewport: SMALL_PHONE, textScale: 2 },
  { ...LIGHT_VARIANT, name: 'large-text-tall', textScale: 2 },

  {
    ...LIGHT_VARIANT,
    name: 'keyboard',
    viewport: { ...SMALL_PHONE, height: SMALL_PHONE.height - KEYBOARD_HEIGHT },
    needsKeyboard: true,
  },
];

/** Reads SCREENSHOT_VARIANTS: `all`, or variant names separated by commas. */
export function getSelectedVariants(): Variant[] {
  const selection = process.env.SCREENSHOT_VARIANTS ?? 'light,dark';
  if (selection === 'all') return VARIANTS;
  return selection.split(',').map((name) => {
    const variant = VARIANTS.find((candidate) => candidate.name === name);
    if (variant) return variant;
    const validNames = VARIANTS.map((candidate) => candidate.name).join(', ');
    throw new Error(
      `SCREENSHOT_VARIANTS has "${name}"; expected "all" or any of ${validNames}`,
    );
  });
}
