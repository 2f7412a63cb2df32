import {useTranslation} from 'react-i18next';

import {PeriodSelector} from '../../components';
import {schemaLimits} from '../../services/api';

const {minimum, maximum} = schemaLimits.PublicHolidaysInput.year;

export function YearSelector({year, subtitle, onChange}) {
  const {t} = useTranslation('calendar');
  return (
    <PeriodSelector
      title={String(year)}
      subtitle={subtitle}
      previousLabel={t('previousYear')}
      nextLabel={t('nextYear')}
      onPrevious={year > minimum ? () => onChange(year - 1) : undefined}
      onNext={year < maximum ? () => onChange(year + 1) : undefined}
    />
  );
}
