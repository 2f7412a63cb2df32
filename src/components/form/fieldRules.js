const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;

export function isBlank(value) {
  return (
    value === undefined ||
    value === null ||
    (typeof value === 'string' && value.trim() === '')
  );
}

/** A schema's `required` only demands the key. Free text without `minLength` may still be empty. */
export function requiresValue({
  required,
  maxLength,
  minLength,
  format,
  pattern,
}) {
  const acceptsEmptyText =
    Boolean(maxLength) && !minLength && !format && !pattern;
  return Boolean(required) && !acceptsEmptyText;
}

/** Returns the message for the first limit that `text` breaks, or undefined. */
export function findTextError(
  text,
  {minLength = 0, maxLength = Infinity, format},
  t,
) {
  // The server counts code points, not UTF-16 units.
  const length = Array.from(text).length;
  if (length < minLength) {
    return t('common:validation.minLength', {min: minLength});
  }
  if (length > maxLength) {
    return t('common:validation.maxLength', {max: maxLength});
  }
  if (format === 'email' && !EMAIL_PATTERN.test(text.trim())) {
    return t('common:validation.email');
  }
  return undefined;
}
