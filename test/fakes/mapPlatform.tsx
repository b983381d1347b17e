export function createFakeMapPlatform() {
  return {};
}
