const DEBUG_API_BASE_URL = 'http://localhost:3000';

export function resolveApiBaseUrl(
  configuredUrl: string | undefined,
  { isDebugBuild }: { isDebugBuild: boolean },
): string {
  const apiBaseUrl = configuredUrl ?? DEBUG_API_BASE_URL;
  if (!isDebugBuild && !apiBaseUrl.startsWith('https://')) {
    throw new Error(
      `API_BASE_URL must start with https:// in a release build, but is "${configuredUrl}"`,
    );
  }
  return apiBaseUrl.replace(/\/$/, '');
}
