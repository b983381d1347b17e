export function createRequestFactories(_dependencies) {
  return {};
}
