/**
 * Cancels the timeouts that are still pending when a test file ends. Libraries leave some
 * behind (a closing sheet, cache eviction), and one that fires after Jest has torn down the
 * module registry crashes the worker in the middle of another file.
 */
export function clearTimersAfterTests() {
  const {setTimeout: scheduleTimeout, clearTimeout: cancelTimeout} = global;
  const timeouts = [];

  global.setTimeout = (...args) => {
    const timeout = scheduleTimeout(...args);
    timeouts.push(timeout);
    return timeout;
  };
  afterAll(() => timeouts.forEach(cancelTimeout));
}
