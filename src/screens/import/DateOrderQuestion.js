import {useTranslation} from 'react-i18next';

import {
  InlineAlert,
  ListSection,
  OptionRow,
  useFormatters,
} from '../../components';
import {enumValues} from '../../services/api';
import {interpretAmbiguousDate} from './importRules';

/** `ambiguousDate` is a row error. `value` is undefined until the question is answered. */
export function DateOrderQuestion({ambiguousDate, value, onChange, disabled}) {
  const {t} = useTranslation('import');
  const {formatDate, today} = useFormatters();

  function describeOrder(dateOrder) {
    // The formatter omits the current year, which is not in question.
    const date = interpretAmbiguousDate(
      ambiguousDate.value,
      dateOrder,
      today.slice(0, 4),
    );
    return (
      date &&
      t('dateOrder.example', {
        value: ambiguousDate.value,
        date: formatDate(date, 'long'),
      })
    );
  }

  return (
    <>
      {value ? null : (
        <InlineAlert
          tone="warning"
          icon="calendar"
          message={t('rowErrors.ambiguous_date', {replace: ambiguousDate})}
        />
      )}
      <ListSection title={t('dateOrder.title')}>
        {enumValues.DateOrder.map(dateOrder => (
          <OptionRow
            key={dateOrder}
            label={t(`dateOrder.options.${dateOrder}`)}
            description={describeOrder(dateOrder)}
            icon={dateOrder === value ? 'disc' : 'circle'}
            iconColor="accent"
            isSelected={dateOrder === value}
            disabled={disabled}
            onlineOnly
            onPress={() => onChange(dateOrder)}
          />
        ))}
      </ListSection>
    </>
  );
}
