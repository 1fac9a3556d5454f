export type BillingState = Record<string, never>;

export function createBillingState(): BillingState {
  return {};
}
