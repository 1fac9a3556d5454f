import { act } from "@testing-library/react-native";

/** Friday 8 January 2027, 09:12 at Alpenhorn. */
export const NOW = new Date("2027-01-08T09:12:00+01:00");

// React commits only when act() exits, so each step of a request and render cascade needs its own.
const FLUSH_STEP_COUNT = 12;

/** Completes every request, render and navigation that is not delayed. */
export async function flushUpdates() {
  for (let step = 0; step < FLUSH_STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  await flushUpdates();
}

/** Runs a change that comes from outside the UI, such as a socket event or a notification tap. */
export async function actAndFlush(change: () => unknown) {
  await act(async () => void change());
  await flushUpdates();
}
