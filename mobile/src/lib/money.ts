export interface CurrencyFormat {
  /** ISO 4217 code. */
  currency: string;
  /** Number of decimal digits in the minor unit: 2 for EUR, 0 for JPY. */
  currencyExponent: number;
}

// Hermes builds each formatter through the platform's ICU, which is too slow to repeat per row.
const formatters = new Map<string, Intl.NumberFormat>();

function getFormatter({ currency, currencyExponent }: CurrencyFormat): Intl.NumberFormat {
  const key = `${currency}:${currencyExponent}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat("en-US", {
      style: "currency",
      currency,
      minimumFractionDigits: currencyExponent,
      maximumFractionDigits: currencyExponent,
    });
  formatters.set(key, formatter);
  return formatter;
}

/** Formats ISO 4217 minor units: 8500 is `€85.00` in EUR and `¥8,500` in JPY. */
export function formatMoney(amountCents: number, format: CurrencyFormat): string {
  // Intl prints a minus sign for -0, which negating a zero amount produces.
  const amount = amountCents === 0 ? 0 : amountCents / 10 ** format.currencyExponent;
  return getFormatter(format).format(amount);
}
