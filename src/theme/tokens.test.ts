import { getMaxFontScale, typography } from './tokens';

const getMaxFontSize = (variant: keyof typeof typography) =>
  typography[variant].fontSize * getMaxFontScale(variant);

test.each([
  'small',
  'caption',
  'label',
  'body',
  'bodyStrong',
  'heading',
] as const)('%s text doubles', (variant) => {
  expect(getMaxFontScale(variant)).toBe(2);
});

test.each([
  ['title', 'heading'],
  ['display', 'title'],
  ['hero', 'display'],
] as const)(
  '%s text stays larger than %s text at the largest size',
  (larger, smaller) => {
    expect(getMaxFontSize(larger)).toBeGreaterThan(getMaxFontSize(smaller));
  },
);
