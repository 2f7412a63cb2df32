import {format} from 'node:util';

/**
 * Fails a test during which `console.error` or `console.warn` was called. A test that
 * expects such a call replaces the method with `jest.spyOn(...).mockImplementation()`.
 */
export function failOnConsoleOutput() {
  const errors = [];

  for (const method of ['error', 'warn']) {
    // Not thrown here, since React and promise chains would catch the error.
    console[method] = (...args) =>
      errors.push(new Error(`console.${method}: ${format(...args)}`));
  }

  afterEach(() => {
    const [firstError] = errors.splice(0);
    if (firstError) {
      throw firstError;
    }
  });
}
