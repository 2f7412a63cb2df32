import {useTranslation} from 'react-i18next';

import {
  ListSkeleton,
  NoMatchesPlaceholder,
  QueryBoundary,
  ScreenLayout,
  useSheet,
} from '../../components';
import {useGetDashboardQuery} from '../../services/api';
import {isGoneError} from '../../utils/errors';
import {OnboardingCard} from '../onboarding/OnboardingCard';
import {OpenReviewsCard} from '../reviews/OpenReviewsCard';
import {TimerCard} from '../time/TimerCard';
import {ActiveFilters} from './ActiveFilters';
import {CreateMenu} from './CreateMenu';
import {FilterSheet} from './FilterSheet';
import {Greeting} from './Greeting';
import {ProjectProgress} from './ProjectProgress';
import {SetupSteps} from './SetupSteps';
import {useHomeFilters} from './useHomeFilters';
import {WidgetGrid} from './WidgetGrid';

/** Considers only the figures that the active filters can narrow. */
function hasMatches(dashboard, {member}) {
  return Boolean(
    dashboard.openTaskCount > 0 ||
    dashboard.projects.length > 0 ||
    dashboard.pendingApprovalCount > 0 ||
    (member && dashboard.leaveBalance),
  );
}

function DashboardCards({query, filters}) {
  // A filter's project can be lost while the filter is still stored.
  const matchesNothing =
    filters.activeCount > 0 &&
    ((query.error && isGoneError(query.error)) ||
      (query.data && !hasMatches(query.data, filters)));

  if (matchesNothing) {
    return <NoMatchesPlaceholder onClear={filters.clear} />;
  }
  return (
    <QueryBoundary
      query={query}
      skeleton={<ListSkeleton variant="grid" count={4} />}>
      {dashboard => (
        <>
          <WidgetGrid dashboard={dashboard} filters={filters} />
          {dashboard.openReviewCount > 0 ? (
            <OpenReviewsCard count={dashboard.openReviewCount} />
          ) : null}
          {dashboard.onboarding ? (
            <OnboardingCard summary={dashboard.onboarding} />
          ) : null}
          <ProjectProgress projects={dashboard.projects} filters={filters} />
        </>
      )}
    </QueryBoundary>
  );
}

export function HomeScreen({navigation}) {
  const {t} = useTranslation('home');
  const filters = useHomeFilters();
  const filterSheet = useSheet();
  const createMenu = useSheet();
  const latestQuery = useGetDashboardQuery(filters.args);
  // Figures of the previous filters must not show under the new ones.
  const query = {...latestQuery, data: latestQuery.currentData};
  const setup = latestQuery.data?.setup;
  const unreadCount = latestQuery.data?.unreadNotificationCount;

  const actions = [
    {icon: 'plus', label: t('create.title'), onPress: createMenu.open},
    {
      icon: 'sliders',
      label: t('filters.title'),
      active: filters.activeCount > 0,
      onPress: filterSheet.open,
    },
    {
      icon: 'bell',
      label:
        unreadCount > 0
          ? t('unreadNotifications', {count: unreadCount})
          : t('notifications'),
      badgeCount: unreadCount,
      onPress: () => navigation.navigate('Notifications'),
    },
  ];

  return (
    <ScreenLayout
      variant="tab"
      showLogo
      title={t('appName')}
      query={query}
      actions={actions}>
      <Greeting setup={setup} />
      <ActiveFilters filters={filters} onPress={filterSheet.open} />
      {filters.activeCount === 0 && setup ? <SetupSteps setup={setup} /> : null}
      {filters.member || setup?.hasProjects === false ? null : (
        <TimerCard projectId={filters.project?.id} />
      )}
      <DashboardCards query={query} filters={filters} />
      <FilterSheet {...filterSheet.props} filters={filters} />
      <CreateMenu {...createMenu.props} />
    </ScreenLayout>
  );
}
