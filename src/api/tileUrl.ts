import type { ColorScheme } from '@/theme';

/** Returns the tile URL with `{z}`, `{x}` and `{y}` placeholders. */
export function getTileUrlTemplate(
  apiUrl: string,
  scheme: ColorScheme,
): string {
  return `${apiUrl}/tiles/{z}/{x}/{y}?theme=${scheme}`;
}
