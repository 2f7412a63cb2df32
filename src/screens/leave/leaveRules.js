/** A pending or approved request occupies its dates and counts against the balance. */
export function isActiveRequest({status}) {
  return status === 'pending' || status === 'approved';
}
