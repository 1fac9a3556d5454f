import { formatMoney } from "@/lib/money";

describe("formatMoney", () => {
  it.each([
    [8500, "EUR", 2, "€85.00"],
    [8500, "JPY", 0, "¥8,500"],
    [8500, "KWD", 3, "KWD\u00a08.500"],
    [123456789, "USD", 2, "$1,234,567.89"],
    [-6800, "EUR", 2, "-€68.00"],
  ])("formats %i minor units of %s", (amountCents, currency, currencyExponent, expected) => {
    expect(formatMoney(amountCents, { currency, currencyExponent })).toBe(expected);
  });

  it("uses the server's exponent where the platform's differs", () => {
    expect(formatMoney(8550, { currency: "ALL", currencyExponent: 2 })).toBe("ALL\u00a085.50");
  });

  it("prints no sign for a negated zero", () => {
    expect(formatMoney(-0, { currency: "EUR", currencyExponent: 2 })).toBe("€0.00");
  });
});
