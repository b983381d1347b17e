export function createArticleFactories(_dependencies) {
  return {};
}
