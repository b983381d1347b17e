export function createChatFactories(_dependencies) {
  return {};
}
