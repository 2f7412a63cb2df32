const UNGROUPED_PATTERN = /^(-?)(\d*)(?:[.,](\d*))?$/;
const GROUPED_PATTERNS = [
  /^(-?)(\d{1,3}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^(-?)(\d{1,3}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^(-?)(\d{1,3}(?:[\s']\d{3})+)(?:[.,](\d*))?$/,
];

/**
 * Converts typed text to a decimal string with a point, or null when it is not a number.
 * A single comma or point is always the decimal separator, whatever the language, so
 * '14,50' never becomes 1450.
 */
export function parseDecimal(text) {
  const trimmedText = text.trim();
  const match = [UNGROUPED_PATTERN, ...GROUPED_PATTERNS]
    .map(pattern => pattern.exec(trimmedText))
    .find(Boolean);
  if (!match || !/\d/.test(trimmedText)) {
    return null;
  }
  const [, sign, groupedDigits, fractionDigits] = match;
  const integerDigits =
    groupedDigits.replace(/\D/g, '').replace(/^0+/, '') || '0';
  return sign + integerDigits + (fractionDigits ? `.${fractionDigits}` : '');
}

export function countFractionDigits(decimal) {
  return decimal.split('.')[1]?.length ?? 0;
}
