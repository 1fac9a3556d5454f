export type MessagingState = Record<string, never>;

export function createMessagingState(): MessagingState {
  return {};
}
