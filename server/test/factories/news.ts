export function createNewsFactories(_dependencies) {
  return {};
}
