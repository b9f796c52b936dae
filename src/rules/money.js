export const toCents = (amount) => Math.round(amount * 100);

/** The sum of one cost field, added in whole cents. A missing cost counts as 0. */
export function totalOf(repairs, field) {
  let cents = 0;
  for (const repair of repairs) cents += toCents(repair[field] ?? 0);
  return cents / 100;
}

export const averageOf = (total, count) =>
  count === 0 ? null : Math.round(toCents(total) / count) / 100;

export const differenceOf = (amount, other) => (toCents(amount) - toCents(other)) / 100;

// Building a formatter is slow on Hermes.
const formatters = new Map();

/** Two decimals with the locale's digits and separators; with no locale, the device's. */
export function formatAmount(amount, locale) {
  if (!formatters.has(locale)) {
    const digits = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
    formatters.set(locale, new Intl.NumberFormat(locale, digits));
  }
  return formatters.get(locale).format(amount);
}

export const formatMoney = (amount, symbol, locale) => symbol + formatAmount(amount, locale);
