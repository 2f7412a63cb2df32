/** Turns a random UUID into a version 7 one, so that records sorted by id are in order of creation. */
export function toTimeOrderedUuid(randomUuid, timestampMs = Date.now()) {
  const timeHex = timestampMs.toString(16).padStart(12, '0');
  return `${timeHex.slice(0, 8)}-${timeHex.slice(8)}-7${randomUuid.slice(15)}`;
}
