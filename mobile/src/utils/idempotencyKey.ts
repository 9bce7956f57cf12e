/** Hermes has no `crypto`. A key must be unique among one user's requests, but need not be unpredictable. */
export function createIdempotencyKey(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}
