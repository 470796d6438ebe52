// Hermes lacks Intl's compact notation.
const COMPACT_UNITS = [
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'K' },
];

const integerFormatter = new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 });
const decimalFormatter = new Intl.NumberFormat(undefined, { maximumFractionDigits: 2 });
const moneyFormatters = new Map<string, Intl.NumberFormat>();

export function formatInteger(value: number): string {
  return integerFormatter.format(value);
}

/** Formats `count` as "8.2K". It rounds down, so that an audience is never overstated. */
export function formatCompactCount(count: number): string {
  const unit = COMPACT_UNITS.find(({ size }) => count >= size);
  if (!unit) return formatInteger(count);

  const tenths = Math.floor((count * 10) / unit.size);
  const value = tenths < 1000 ? tenths / 10 : Math.floor(tenths / 10);
  return decimalFormatter.format(value) + unit.suffix;
}

export function formatDecimal(decimalString: string): string {
  return decimalFormatter.format(Number(decimalString));
}

function getMoneyFormatter(currency: string, fractionDigits: number): Intl.NumberFormat {
  const key = `${currency}:${fractionDigits}`;
  const formatter =
    moneyFormatters.get(key) ??
    new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  moneyFormatters.set(key, formatter);
  return formatter;
}

/** Formats `amount` in the ISO 4217 `currency`, without decimals if it is whole. */
export function formatMoney(amount: string | number, currency: string): string {
  // Rounding removes the floating-point error of a sum.
  const value = Math.round(Number(amount) * 100) / 100;
  return getMoneyFormatter(currency, Number.isInteger(value) ? 0 : 2).format(value);
}
