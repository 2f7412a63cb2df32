/** Equals the server's limit, so that a larger file is refused before its upload. */
export const MAX_FILE_BYTES = 5 * 1024 * 1024;

// Changes to existing people need the closest look, so they lead.
const CHANGE_ORDER = ['update', 'create', 'unchanged'];
const MONTH_COUNT = 12;

export const isAmbiguousDate = error => error.code === 'ambiguous_date';

export function sortRowsByChange(rows) {
  return CHANGE_ORDER.flatMap(change =>
    rows.filter(row => row.change === change),
  );
}

export function countChanges(preview) {
  return preview.createdCount + preview.updatedCount;
}

/** Returns the date in `year` that `text`, such as "03/04/21", means in `dateOrder`, or null if none. */
export function interpretAmbiguousDate(text, dateOrder, year) {
  const [first, second] = text.split(/[-/]/);
  const parts = dateOrder === 'dayFirst' ? [second, first] : [first, second];
  // Both parts of an ambiguous date could be a month.
  const isValid = parts.every(
    part => Number(part) >= 1 && Number(part) <= MONTH_COUNT,
  );
  return isValid
    ? [year, ...parts.map(part => part.padStart(2, '0'))].join('-')
    : null;
}
