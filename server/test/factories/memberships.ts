export function createMembershipFactories(_dependencies) {
  return {};
}
