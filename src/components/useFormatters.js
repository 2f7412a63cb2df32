import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {useOrganizationTime, useSession} from '../store';
import {createDateFormatters} from '../utils/dateFormatters';
import {createNumberFormatters} from '../utils/numberFormatters';

function joinNames(names, t) {
  if (names.length < 2) {
    return names.join('');
  }
  return t('common:listEnd', {
    first: names.slice(0, -1).join(', '),
    last: names[names.length - 1],
  });
}

/** Returns the formatters bound to the language and to the organization's zone and currency. */
export function useFormatters() {
  const {t, i18n} = useTranslation();
  const {today, toLocal} = useOrganizationTime();
  const currency = useSession().organization?.currency;
  const language = i18n.resolvedLanguage;

  return useMemo(
    () => ({
      language,
      today,
      currency,
      ...createDateFormatters({language, t, today, toLocal}),
      ...createNumberFormatters({language, t, currency}),
      formatList: names => joinNames(names, t),
    }),
    [language, t, today, toLocal, currency],
  );
}
