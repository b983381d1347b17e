export function createDocumentFactories(_dependencies) {
  return {};
}
