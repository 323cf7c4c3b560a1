/** Returns the server's address, which Expo inlines when it builds the bundle. */
export function readApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built.');
  }
  return apiUrl.replace(/\/+$/, '');
}
