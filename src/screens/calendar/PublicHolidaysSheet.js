import {useTranslation} from 'react-i18next';

import {
  FormSheet,
  ListSkeleton,
  QueryBoundary,
  SelectField,
  Text,
} from '../../components';
import {
  useAddPublicHolidaysMutation,
  useListHolidayRegionsQuery,
} from '../../services/api';

export function PublicHolidaysSheet({calendarId, year, ...sheetProps}) {
  const {t} = useTranslation('calendar');
  const regions = useListHolidayRegionsQuery();
  const [addPublicHolidays] = useAddPublicHolidaysMutation();
  return (
    <FormSheet
      {...sheetProps}
      title={t('holidays.publicTitle', {year})}
      submitLabel={t('common:actions.add')}
      defaultValues={{region: ''}}
      confirmDiscard={false}
      onSubmit={({region}) =>
        addPublicHolidays({id: calendarId, body: {region, year}}).unwrap()
      }
      successMessage={t('holidays.publicAdded')}>
      <QueryBoundary query={regions} skeleton={<ListSkeleton count={1} />}>
        {({items}) => (
          <SelectField
            name="region"
            label={t('holidays.region')}
            hint={t('holidays.regionHint')}
            options={items.map(({code, name}) => ({value: code, label: name}))}
            searchable
            required
          />
        )}
      </QueryBoundary>
      <Text variant="caption">{t('recalculationHint')}</Text>
    </FormSheet>
  );
}
