/** Where the backend is. A phone build gets it from `EXPO_PUBLIC_API_URL`. */
export const serverOrigin = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') ?? '';

if (!serverOrigin) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the server.');
