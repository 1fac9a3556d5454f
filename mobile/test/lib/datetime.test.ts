import fc from "fast-check";

import {
  addDays,
  countDaysBetween,
  getLocalDate,
  getToday,
  getWeekStart,
  listDates,
  toOffsetDateTime,
} from "@/lib/datetime";

describe("toOffsetDateTime", () => {
  it.each([
    [60, "2027-02-15T10:00:00+01:00"],
    [0, "2027-02-15T09:00:00+00:00"],
    [-210, "2027-02-15T05:30:00-03:30"],
    [345, "2027-02-15T14:45:00+05:45"],
    [-600, "2027-02-14T23:00:00-10:00"],
  ])("converts an instant to offset %i", (utcOffsetMinutes, expected) => {
    expect(toOffsetDateTime(Date.parse("2027-02-15T09:00:00Z"), utcOffsetMinutes)).toBe(expected);
  });

  it("preserves the instant at every offset", () => {
    const epochSeconds = fc.integer({ min: 1_700_000_000, max: 2_000_000_000 });
    const offsets = fc.integer({ min: -720, max: 840 });

    fc.assert(
      fc.property(epochSeconds, offsets, (seconds, offset) => {
        expect(Date.parse(toOffsetDateTime(seconds * 1000, offset))).toBe(seconds * 1000);
      }),
      { seed: 1 },
    );
  });
});

describe("getToday", () => {
  it.each([
    ["just before midnight in Denver", "2027-03-01T06:59:59Z", -420, "2027-02-28"],
    ["at midnight in Denver", "2027-03-01T07:00:00Z", -420, "2027-03-01"],
    ["at midnight in Tokyo", "2027-02-28T15:00:00Z", 540, "2027-03-01"],
    ["at midnight at offset 0", "2027-03-01T00:00:00Z", 0, "2027-03-01"],
  ])("returns the center's date %s", (_name, now, utcOffsetMinutes, expected) => {
    expect(getToday(utcOffsetMinutes, Date.parse(now))).toBe(expected);
  });
});

describe("date arithmetic", () => {
  it("takes a datetime's date in its own offset", () => {
    expect(getLocalDate("2027-02-28T17:30:00-07:00")).toBe("2027-02-28");
  });

  it("adds days across the phone's clock change", () => {
    expect(addDays("2027-11-06", 2)).toBe("2027-11-08");
  });

  it("counts calendar days, not elapsed days", () => {
    expect(countDaysBetween("2027-01-08T23:30:00+01:00", "2027-01-09T00:30:00+01:00")).toBe(1);
  });

  it.each(["2027-01-11", "2027-01-13", "2027-01-17"])("starts the week of %s on Monday", (date) => {
    expect(getWeekStart(date)).toBe("2027-01-11");
  });

  it("lists both ends of a range", () => {
    expect(listDates("2028-02-28", "2028-03-01")).toEqual([
      "2028-02-28",
      "2028-02-29",
      "2028-03-01",
    ]);
  });

  it("lists no date for a reversed range", () => {
    expect(listDates("2027-01-11", "2027-01-08")).toEqual([]);
  });
});
