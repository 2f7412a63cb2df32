import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';

import {spacing} from '../../theme';
import {getCurrencyDigits} from '../../utils/currencies';
import {countFractionDigits, parseDecimal} from '../../utils/decimals';
import {joinDetails} from '../../utils/joinDetails';
import {Text} from '../Text';
import {useFormatters} from '../useFormatters';
import {FieldInput} from './FieldInput';
import {isBlank} from './fieldRules';
import {useField} from './useField';

// The iOS decimal pad has no minus sign.
const SIGNED_KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

function findDecimalError(
  text,
  {digitCount, minimum, maximum, positive},
  {t, formatNumber},
) {
  const decimal = parseDecimal(text);
  if (decimal === null) {
    return t('common:validation.number');
  }
  if (countFractionDigits(decimal) > digitCount) {
    return digitCount === 0
      ? t('common:validation.wholeNumber')
      : t('common:validation.maxDecimals', {count: digitCount});
  }
  if (positive && Number(decimal) <= 0) {
    return t('common:validation.positive');
  }
  if (Number(decimal) < minimum) {
    return t('common:validation.minimum', {min: formatNumber(minimum)});
  }
  if (Number(decimal) > maximum) {
    return t('common:validation.maximum', {max: formatNumber(maximum)});
  }
  return undefined;
}

/** The value is a decimal string, a number with `asNumber`, or null while the text is not a number. */
export function DecimalField({
  currency,
  unit = currency,
  maxDecimals = 2,
  min,
  max,
  positive,
  signed,
  asNumber,
  placeholder,
  disabled,
  ...fieldProps
}) {
  const {t} = useTranslation();
  const {formatNumber, formatMoney, formatEditableNumber} = useFormatters();
  const [typedText, setTypedText] = useState('');
  // Validation runs on the change itself, before `typedText` has rendered.
  const typedTextRef = useRef('');
  const digitCount = currency ? getCurrencyDigits(currency) : maxDecimals;

  function parseValue(text) {
    const decimal = parseDecimal(text);
    return asNumber && decimal !== null ? Number(decimal) : decimal;
  }

  // The typed text stays as it is until the form sets another value.
  function getText(value, text) {
    if (parseValue(text) === (value ?? null)) {
      return text;
    }
    return isBlank(value)
      ? ''
      : formatEditableNumber(value, currency ? digitCount : 0);
  }

  const field = useField(fieldProps, (value, limits) => {
    const text = getText(value, typedTextRef.current);
    const minimum = min ?? limits.minimum ?? (signed ? -Infinity : 0);
    const maximum = max ?? limits.maximum ?? Infinity;
    return isBlank(text)
      ? undefined
      : findDecimalError(
          text,
          {digitCount, minimum, maximum, positive},
          {t, formatNumber},
        );
  });

  function changeText(text) {
    typedTextRef.current = text;
    setTypedText(text);
    field.onChange(parseValue(text));
  }

  const text = getText(field.value, typedText);
  const decimal = parseDecimal(text);
  const canEcho =
    currency && decimal !== null && countFractionDigits(decimal) <= digitCount;
  const unsignedKeyboardType = digitCount === 0 ? 'number-pad' : 'decimal-pad';

  return (
    <FieldInput
      field={field}
      value={text}
      onChangeText={changeText}
      hint={
        canEcho
          ? joinDetails(formatMoney(decimal, currency), fieldProps.hint)
          : fieldProps.hint
      }
      placeholder={placeholder}
      disabled={disabled}
      keyboardType={signed ? SIGNED_KEYBOARD_TYPE : unsignedKeyboardType}
      trailing={
        unit ? (
          <Text color="textSecondary" style={styles.unit}>
            {unit}
          </Text>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  unit: {paddingRight: spacing.md},
});
