import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ListSkeleton, ScreenLayout} from '../../components';
import {useServices} from '../../services/device/ServicesContext';
import {useOrganizationTime} from '../../store';
import {EntryForm} from './EntryForm';
import {getTimeValues} from './entryTimes';
import {useEntryWrites} from './useEntryWrites';
import {useTimer} from './useTimer';
import {EMPTY_WORK, pickWork} from './work';

const DEFAULT_TIMES = {
  startTime: '09:00',
  endTime: '10:00',
  endsNextDay: false,
};

/** Params: `date`, and `template`, which is a project or task to log on, or an entry to repeat. */
export function NewEntryScreen({route}) {
  const {t} = useTranslation('time');
  const {date, template} = route.params ?? {};
  const clock = useOrganizationTime();
  const [entryId] = useState(useServices().createUuid);
  const {createEntry} = useEntryWrites();
  const {lastEntry, isLoading} = useTimer();

  // The form reads its default values once, so it waits for the last entry.
  if (isLoading && !template?.projectId) {
    return (
      <ScreenLayout title={t('logTime')}>
        <ListSkeleton variant="form" />
      </ScreenLayout>
    );
  }

  const lastWork = lastEntry ? {...pickWork(lastEntry), note: ''} : EMPTY_WORK;
  const defaultValues = {
    ...(template?.projectId ? pickWork(template) : lastWork),
    ...(template?.end ? getTimeValues(template, clock) : DEFAULT_TIMES),
    date: date ?? clock.today,
  };
  return (
    <EntryForm
      title={t('logTime')}
      defaultValues={defaultValues}
      onSave={fields => createEntry({...fields, id: entryId})}
    />
  );
}
