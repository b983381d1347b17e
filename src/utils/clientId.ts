/** Returns an idempotency key. It needs to be unique for one user, not unguessable. */
export function createClientId(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}
