import {useTranslation} from 'react-i18next';

import {PagedList, ScreenLayout, SegmentedControl} from '../../components';
import {usePagedQuery, useSession} from '../../store';
import {CycleRow} from './CycleRow';
import {OpenReviewRow} from './OpenReviewRow';
import {OwnResultRow, TeamResultRow} from './ResultRows';
import {getPrimaryReview, pairReviews} from './reviewRules';

const EMPTY_ICONS = {
  open: 'check-circle',
  own: 'award',
  team: 'users',
  cycles: 'repeat',
};

const LIST_PROPS = {
  open: {
    getSection: review => review.cycleName,
    renderItem: review => <OpenReviewRow review={review} />,
  },
  own: {renderItem: pair => <OwnResultRow pair={pair} />},
  team: {
    getSection: pair => getPrimaryReview(pair).cycleName,
    renderItem: pair => <TeamResultRow pair={pair} />,
  },
  cycles: {renderItem: cycle => <CycleRow cycle={cycle} />},
};

export function PerformanceScreen({route, navigation}) {
  const {t} = useTranslation('reviews');
  const {isHr, hasDirectReports} = useSession();
  const queries = {
    open: usePagedQuery('listReviews', {scope: 'open'}),
    own: usePagedQuery('listReviews', {scope: 'own'}),
    team: usePagedQuery('listReviews', {scope: 'team'}),
    cycles: usePagedQuery('listReviewCycles', {}, {skip: !isHr}),
  };
  // HR can give a review to someone who has no direct reports.
  const hasTeam = hasDirectReports || queries.team.items.length > 0;
  const segments = ['open', 'own', hasTeam && 'team', isHr && 'cycles'].filter(
    Boolean,
  );
  const hasNoCycle = isHr && queries.cycles.data?.items.length === 0;
  const defaultSegment = hasNoCycle ? 'cycles' : 'open';
  const segment =
    segments.find(value => value === route.params?.segment) ?? defaultSegment;
  const query = queries[segment];
  const createAction = {
    label: t('cycleForm.newTitle'),
    onlineOnly: true,
    onPress: () => navigation.navigate('ReviewCycleForm'),
  };

  return (
    <ScreenLayout
      title={t('title')}
      scroll={false}
      query={query}
      actions={[isHr && {...createAction, icon: 'plus'}]}>
      <PagedList
        {...LIST_PROPS[segment]}
        query={query}
        items={
          segment === 'own' || segment === 'team'
            ? pairReviews(query.items)
            : undefined
        }
        header={
          <SegmentedControl
            segments={segments.map(value => ({
              value,
              label: t(`segments.${value}`),
            }))}
            value={segment}
            onChange={value => navigation.setParams({segment: value})}
          />
        }
        empty={{
          icon: EMPTY_ICONS[segment],
          title: t(`empty.${segment}.title`),
          message: t(`empty.${segment}.message`),
          action: segment === 'cycles' ? createAction : undefined,
        }}
      />
    </ScreenLayout>
  );
}
