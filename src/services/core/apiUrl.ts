/** Validates the configured server address. Only a development build may use plain HTTP. */
export function parseApiUrl(value: string | undefined, isDevelopmentBuild: boolean): string {
  if (!value) throw new Error('EXPO_PUBLIC_API_URL must be set');
  if (!isDevelopmentBuild && !value.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must start with https:// in a release build, got ${value}`,
    );
  }
  return value.replace(/\/+$/, '');
}
