export type BookingState = Record<string, never>;

export function createBookingState(): BookingState {
  return {};
}
