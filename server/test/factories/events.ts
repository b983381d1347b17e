export function createEventFactories(_dependencies) {
  return {};
}
