import { act, fireEvent, screen } from "@testing-library/react-native";

import { Button } from "@/components/ui/button";
import { SegmentedMeter } from "@/components/ui/segmented-meter";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { showToast, ToastHost } from "@/components/ui/toast";
import { typeScale } from "@/theme/typography";

import { getLastAnnouncement } from "../helpers/device";
import { renderComponent } from "./render-component";

describe("Button", () => {
  it.each([{ pending: true }, { disabled: true }, { disabledReason: "You’re offline." }])(
    "ignores a press with %j",
    (props) => {
      const onPress = jest.fn();
      renderComponent(<Button label="Book" onPress={onPress} {...props} />);

      fireEvent.press(screen.getByRole("button", { name: "Book" }));

      expect(onPress).not.toHaveBeenCalled();
    },
  );

  it("shows why it is disabled", () => {
    renderComponent(<Button label="Book" onPress={jest.fn()} disabledReason="You’re offline." />);

    expect(screen.getByText("You’re offline.")).toBeOnTheScreen();
  });
});

describe("SwitchRow", () => {
  it("is one switch that toggles on a press anywhere in the row", () => {
    const onChange = jest.fn();
    renderComponent(<SwitchRow title="Lessons" value onChange={onChange} />);

    fireEvent.press(screen.getByRole("switch", { checked: true }));

    expect(onChange).toHaveBeenCalledWith(false);
  });
});

describe("TextField", () => {
  it("counts characters as the server does", () => {
    renderComponent(<TextField label="Note" value="Hi 🎿" characterLimit={500} />);

    expect(screen.getByText("4 / 500")).toBeOnTheScreen();
  });
});

describe("SegmentedMeter", () => {
  it.each([
    [1, 1],
    [20, 20],
    [100, 1],
  ])("draws a max of %i in %i segments", (max, expected) => {
    renderComponent(<SegmentedMeter label="Credits" value={1} max={max} />);

    expect(screen.getByRole("progressbar").children).toHaveLength(expected);
  });
});

describe("Text", () => {
  it("has no fixed line height when it shrinks to fit", () => {
    renderComponent(<Text adjustsFontSizeToFit>Upcoming</Text>);

    expect(screen.getByText("Upcoming")).not.toHaveStyle({ lineHeight: typeScale.body.lineHeight });
  });
});

describe("showToast", () => {
  beforeEach(() => {
    jest.useFakeTimers();
    renderComponent(<ToastHost />);
    act(() => showToast("Copied"));
  });

  it("announces the message to screen readers", () => {
    expect(getLastAnnouncement()).toBe("Copied");
  });

  it("hides the message after its display time", () => {
    act(() => jest.advanceTimersByTime(5000));

    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });

  it("restarts the display time for a new message", () => {
    act(() => jest.advanceTimersByTime(3000));
    act(() => showToast("Saved"));
    act(() => jest.advanceTimersByTime(3000));

    expect(screen.getByRole("alert")).toHaveTextContent("Saved");
  });
});
