import {
  formatDate,
  formatDateRange,
  formatDateTime,
  formatDuration,
  formatRelativeDate,
  formatTime,
  formatTimestamp,
} from "@/lib/format-datetime";

describe("on a phone in New York", () => {
  it("runs in that zone", () => {
    expect(new Date("2027-02-15T09:00:00Z").getHours()).toBe(4);
  });

  it("shows a Zurich lesson in Zurich time", () => {
    expect(formatDateTime("2027-02-15T10:00:00+01:00")).toBe("Mon 15 Feb, 10:00");
  });

  it.each([
    ["that the phone's clock skips", "2027-03-14T02:30:00+01:00", "02:30"],
    ["just after the phone's clock change", "2027-03-14T08:30:00+01:00", "08:30"],
    ["that the phone's clock repeats", "2027-11-07T01:30:00+09:00", "01:30"],
    ["at offset 0", "2027-02-15T09:00:00+00:00", "09:00"],
    ["with a Z suffix", "2027-02-15T09:00:00Z", "09:00"],
    ["with microseconds", "2027-02-15T09:12:59.999999-07:00", "09:12"],
  ])("formats a time %s", (_name, datetime, expected) => {
    expect(formatTime(datetime)).toBe(expected);
  });

  it("keeps the day of a date without a time", () => {
    expect(formatDate("2027-03-01", "longWithYear")).toBe("1 March 2027");
  });
});

describe("formatRelativeDate", () => {
  it.each([
    ["2027-01-07T23:59:00+01:00", "Yesterday"],
    ["2027-01-08T00:00:00+01:00", "Today"],
    ["2027-01-09T23:59:00+01:00", "Tomorrow"],
    ["2027-01-10T00:00:00+01:00", "Sun 10 Jan"],
  ])("formats %s as %s", (datetime, expected) => {
    expect(formatRelativeDate(datetime, "2027-01-08")).toBe(expected);
  });
});

describe("formatDateRange", () => {
  it.each([
    ["2027-01-11", "2027-01-11", "11 Jan"],
    ["2027-01-11", "2027-01-17", "11–17 Jan"],
    ["2026-12-28", "2027-01-03", "28 Dec – 3 Jan"],
    ["2027-01-11", "2028-01-11", "11 Jan 2027 – 11 Jan 2028"],
  ])("formats %s to %s", (from, to, expected) => {
    expect(formatDateRange(from, to)).toBe(expected);
  });
});

describe("formatDuration", () => {
  it.each([
    ["2027-01-11T10:45:00+01:00", "45 min"],
    ["2027-01-11T11:30:00+01:00", "1 h 30 min"],
    ["2027-01-11T12:00:00+01:00", "2 h"],
  ])("formats 10:00 to %s as %s", (end, expected) => {
    expect(formatDuration("2027-01-11T10:00:00+01:00", end)).toBe(expected);
  });

  it("counts elapsed time across the center's clock change", () => {
    expect(formatDuration("2027-03-28T01:00:00+01:00", "2027-03-28T04:00:00+02:00")).toBe("2 h");
  });
});

describe("formatTimestamp", () => {
  it("omits today's date", () => {
    expect(formatTimestamp("2027-01-08T09:12:00+01:00", "2027-01-08")).toBe("09:12");
  });

  it("includes any other date", () => {
    expect(formatTimestamp("2027-01-07T09:12:00+01:00", "2027-01-08")).toBe("7 Jan, 09:12");
  });
});
