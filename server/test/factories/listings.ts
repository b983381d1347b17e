export function createListingFactories(_dependencies) {
  return {};
}
