export function createContractFactories(_dependencies) {
  return {};
}
