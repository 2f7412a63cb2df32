/** Joins the non-empty parts of a subtitle: 'Annual leave · 4 days'. */
export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}
