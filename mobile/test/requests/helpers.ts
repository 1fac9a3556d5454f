import { fireEvent, screen } from "@testing-library/react-native";

import type { TestApp } from "../helpers/render-app";
import { actAndFlush } from "../helpers/time";

export const getNoteInput = () => screen.getByLabelText("Note (optional)");

export function typeNote(text: string) {
  return actAndFlush(() => fireEvent.changeText(getNoteInput(), text));
}

export async function chooseDate(app: TestApp, day = "Monday 11 January") {
  await app.press(/^Preferred dates/);
  await app.press(day);
  await app.pressAndDismiss("Done");
}
