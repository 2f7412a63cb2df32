/** Returns the texts of an imported balance, such as "25 entitled". A null total was not in the file. */
export function listBalanceTotals({entitled, used}, {t, formatNumber}) {
  return [
    entitled !== null &&
      t('import:balance.entitled', {days: formatNumber(entitled)}),
    used !== null && t('import:balance.used', {days: formatNumber(used)}),
  ].filter(Boolean);
}
