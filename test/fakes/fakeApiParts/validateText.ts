import { Refusal } from './refusal';

/** Returns `text` trimmed. Like the server, it counts code points, and refuses NUL and unpaired surrogates. */
export function validateText(
  text: string,
  minLength: number,
  maxLength: number,
): string {
  const { length } = [...text.trim()];
  if (length < minLength || length > maxLength || /[\0\p{Cs}]/u.test(text))
    throw new Refusal(422, 'invalid_request');
  return text.trim();
}
