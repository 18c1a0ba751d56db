// With the `u` flag, the surrogate range matches only unpaired surrogates.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

/** Returns `text` as the server accepts it: storable, trimmed, and at most `maxLength` code points. */
export function cleanUserText(text: string, maxLength: number): string {
  const codePoints = [...text.replace(UNSTORABLE_CHARACTERS, '').trim()];
  return codePoints.slice(0, maxLength).join('').trim();
}
