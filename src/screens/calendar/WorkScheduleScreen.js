import {useTranslation} from 'react-i18next';

import {ListSkeleton, QueryBoundary, ScreenLayout} from '../../components';
import {MemberHeading} from './MemberHeading';
import {MemberHolidaysSection} from './MemberHolidaysSection';
import {ScheduleSection} from './ScheduleSection';
import {useSchedulesQuery} from './useSchedulesQuery';

/** The working week and holidays of `memberId`, or the organization's working week. */
export function WorkScheduleScreen({route}) {
  const memberId = route.params?.memberId;
  const {t} = useTranslation('calendar');
  const query = useSchedulesQuery(memberId);

  return (
    <ScreenLayout
      title={memberId ? t('schedule.memberTitle') : t('schedule.title')}
      query={query}>
      <QueryBoundary query={query} skeleton={<ListSkeleton count={3} />}>
        {workCalendar => (
          <>
            <MemberHeading memberId={memberId} />
            <ScheduleSection
              schedules={workCalendar.schedules}
              memberId={memberId}
            />
            {memberId ? (
              <MemberHolidaysSection workCalendar={workCalendar} />
            ) : null}
          </>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
