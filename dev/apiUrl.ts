import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEV_SERVER_PORT = 8000;

/**
 * Returns the server's address: the page's `apiUrl` query parameter, else EXPO_PUBLIC_API_URL, else
 * the dev server on the computer that serves this bundle.
 */
export function getApiUrl(): string {
  const bundleUrl = new URL(
    Platform.OS === 'web' ? window.location.href : `http://${Constants.expoConfig?.hostUri}`
  );
  return (
    bundleUrl.searchParams.get('apiUrl') ??
    process.env.EXPO_PUBLIC_API_URL ??
    `http://${bundleUrl.hostname}:${DEV_SERVER_PORT}`
  );
}
