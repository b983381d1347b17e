export function createRoomFactories(_dependencies) {
  return {};
}
