import { screen } from "@testing-library/react-native";

import { addDays, getToday } from "@/lib/datetime";
import { formatDate } from "@/lib/format-datetime";

import { renderWithDjango } from "./render-with-django";

test("booking leaves 6 credits on a card at 3 of 10 used, and cancelling restores 7", async () => {
  const day = formatDate(addDays(getToday(0), 3), "weekdayLong");
  const app = await renderWithDjango({ url: "/book" });
  await app.press(new RegExp(`^Carving, ${day}, 10:00`));

  await app.press("Book for 1 credit");
  expect(await screen.findByText("6 credits left")).toBeOnTheScreen();

  await app.press("View lesson");
  await app.press("Cancel lesson");
  await app.press("Yes, cancel lesson");
  await screen.findByText("Lesson cancelled");
  await app.press("Back");
  await app.press("Wallet & Billing", "tab");
  expect(await screen.findByRole("button", { name: /7 of 10 credits left/ })).toBeOnTheScreen();
});
