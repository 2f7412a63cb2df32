import {useTranslation} from 'react-i18next';

import {
  EmptyPlaceholder,
  ListItem,
  ListSection,
  ListSkeleton,
  QueryBoundary,
  ScreenLayout,
  TagBadge,
  useFormatters,
} from '../../components';
import {useListLeaveTypesQuery} from '../../services/api';
import {joinDetails} from '../../utils/joinDetails';
import {HolidayCalendarSection} from '../calendar/HolidayCalendarSection';
import {OrganizationScheduleSection} from '../calendar/OrganizationScheduleSection';
import {useEmptyLeaveTypes} from './useEmptyLeaveTypes';

function LeaveTypeRow({leaveType, onPress}) {
  const {t} = useTranslation('leave');
  const {formatDays} = useFormatters();
  const {annualDays, carryOverCap} = leaveType;
  return (
    <ListItem
      title={leaveType.name}
      subtitle={joinDetails(
        annualDays === null
          ? t('balance.noLimit')
          : t('types.perYear', {days: formatDays(annualDays)}),
        carryOverCap !== null &&
          t('types.carriesUpTo', {days: formatDays(carryOverCap)}),
        !leaveType.requiresApproval && t('types.withoutApproval'),
      )}
      badge={
        leaveType.archived ? (
          <TagBadge label={t('types.archived')} />
        ) : undefined
      }
      chevron
      onPress={onPress}
    />
  );
}

/** HR's leave types, holiday calendars and working week. */
export function LeaveSettingsScreen({navigation}) {
  const {t} = useTranslation('leave');
  const query = useListLeaveTypesQuery();
  const emptyLeaveTypes = useEmptyLeaveTypes();
  const openForm = params => navigation.navigate('LeaveTypeForm', params);

  return (
    <ScreenLayout title={t('settingsTitle')} query={query}>
      <QueryBoundary query={query} skeleton={<ListSkeleton />}>
        {({items}) => (
          <>
            {items.length === 0 ? (
              <EmptyPlaceholder {...emptyLeaveTypes} />
            ) : (
              <ListSection title={t('types.title')}>
                {items.map(leaveType => (
                  <LeaveTypeRow
                    key={leaveType.id}
                    leaveType={leaveType}
                    onPress={() => openForm({leaveTypeId: leaveType.id})}
                  />
                ))}
                <ListItem
                  icon="plus"
                  iconColor="accent"
                  title={t('types.add')}
                  chevron={false}
                  onlineOnly
                  onPress={() => openForm()}
                />
              </ListSection>
            )}
            <HolidayCalendarSection />
            <OrganizationScheduleSection />
          </>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
