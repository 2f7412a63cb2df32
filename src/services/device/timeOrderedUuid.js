const HEXADECIMAL = 16;
const TIMESTAMP_DIGIT_COUNT = 12;

/**
 * Turns a random UUID into one of version 7, which starts with the current time.
 * The server lists tasks with the same due date by id, so they keep their order of creation.
 */
export function toTimeOrderedUuid(randomUuid) {
  const timestamp = Date.now()
    .toString(HEXADECIMAL)
    .padStart(TIMESTAMP_DIGIT_COUNT, '0');
  return `${timestamp.slice(0, 8)}-${timestamp.slice(8)}-7${randomUuid.slice(15)}`;
}
