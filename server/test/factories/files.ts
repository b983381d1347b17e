export function createFileFactories(_dependencies) {
  return {};
}
