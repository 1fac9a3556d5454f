import { fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";

import { MultiDateCalendar } from "@/components/ui/multi-date-calendar";
import { RangeCalendar } from "@/components/ui/range-calendar";

import { renderComponent } from "./render-component";

function ControlledRangeCalendar() {
  const [range, setRange] = useState({ from: "2027-01-11", to: "2027-01-17" });
  return <RangeCalendar range={range} minDate="2027-01-08" onChange={setRange} />;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole("button", { name }));
}

function getSelectedDays() {
  return screen
    .getAllByRole("button", { selected: true })
    .map((day) => day.props.accessibilityLabel);
}

describe("RangeCalendar", () => {
  beforeEach(() => {
    renderComponent(<ControlledRangeCalendar />);
  });

  it("starts a new range with the first tap", () => {
    pressButton("Wednesday 20 January");

    expect(getSelectedDays()).toEqual(["Wednesday 20 January"]);
  });

  it("extends the range backward with the second tap", () => {
    pressButton("Wednesday 20 January");
    pressButton("Monday 18 January");

    expect(getSelectedDays()).toEqual([
      "Monday 18 January",
      "Tuesday 19 January",
      "Wednesday 20 January",
    ]);
  });

  it("extends the range into the next month", () => {
    pressButton("Sunday 31 January");
    pressButton("Next month");
    pressButton("Tuesday 2 February");

    expect(getSelectedDays()).toEqual(["Monday 1 February", "Tuesday 2 February"]);
  });

  it("disables the day before minDate", () => {
    expect(screen.getByRole("button", { name: "Thursday 7 January" })).toBeDisabled();
  });
});

describe("MultiDateCalendar", () => {
  it.each([
    ["adds a date in ascending order", "Monday 1 February", ["2027-02-01", "2027-02-12"]],
    ["removes a selected date", "Friday 12 February", []],
  ])("%s", (_name, day, expected) => {
    const onChange = jest.fn();
    renderComponent(
      <MultiDateCalendar dates={["2027-02-12"]} minDate="2027-02-01" onChange={onChange} />,
    );

    pressButton(day);

    expect(onChange).toHaveBeenCalledWith(expected);
  });

  it("opens on minDate's month on a phone behind UTC", () => {
    renderComponent(<MultiDateCalendar dates={[]} minDate="2027-02-01" onChange={jest.fn()} />);

    expect(screen.getByRole("heading")).toHaveTextContent("February 2027");
  });
});
