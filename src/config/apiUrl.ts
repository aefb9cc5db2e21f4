/** Returns the server's address. A production build talks only to an HTTPS server. */
export function getProductionApiUrl(apiUrl = process.env.EXPO_PUBLIC_API_URL): string {
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, got "${apiUrl ?? ''}".`);
  }
  return apiUrl.replace(/\/+$/, '');
}
