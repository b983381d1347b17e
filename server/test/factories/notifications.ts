export function createNotificationFactories(_dependencies) {
  return {};
}
