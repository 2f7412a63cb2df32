import {useTranslation} from 'react-i18next';

import {useFormatters} from '../../components';

export function useHireDateText(hireDate) {
  const {t} = useTranslation('onboarding');
  const {formatDate, today} = useFormatters();
  const date = formatDate(hireDate);
  return hireDate > today
    ? t('progress.starts', {date})
    : t('progress.started', {date});
}
