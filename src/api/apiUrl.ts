/** Returns `value` without a trailing slash. Throws unless it is an HTTPS address, or any address in development. */
export function parseApiUrl(
  value: string | undefined,
  isDevelopment: boolean,
): string {
  const pattern = isDevelopment ? /^https?:\/\/\S+$/ : /^https:\/\/\S+$/;
  const apiUrl = value?.trim().replace(/\/+$/, '') ?? '';
  if (!pattern.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an ${isDevelopment ? 'http:// or ' : ''}https:// address, got "${value ?? ''}"`,
    );
  }
  return apiUrl;
}
