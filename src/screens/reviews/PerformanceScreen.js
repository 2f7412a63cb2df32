import {useTranslation} from 'react-i18next';

import {PagedList, ScreenLayout, SegmentedControl} from '../../components';
import {usePagedQuery, useSession} from '../../store';
import {CycleRow} from './CycleRow';
import {OpenReviewRow} from './OpenReviewRow';
import {OwnResultRow, TeamResultRow} from './ResultRows';
import {
  getPrimaryReview,
  pairReviews,
  sortSelfReviewsFirst,
} from './reviewRules';

// `toItems` turns the items of the segment's query into those of its list.
const SEGMENTS = {
  open: {
    emptyIcon: 'check-circle',
    toItems: sortSelfReviewsFirst,
    getSection: review => review.cycleName,
    renderItem: review => <OpenReviewRow review={review} />,
  },
  own: {
    emptyIcon: 'award',
    toItems: pairReviews,
    renderItem: pair => <OwnResultRow pair={pair} />,
  },
  team: {
    emptyIcon: 'users',
    toItems: pairReviews,
    getSection: pair => getPrimaryReview(pair).cycleName,
    renderItem: pair => <TeamResultRow pair={pair} />,
  },
  cycles: {
    emptyIcon: 'repeat',
    renderItem: cycle => <CycleRow cycle={cycle} />,
  },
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
  const {emptyIcon, toItems, ...listProps} = SEGMENTS[segment];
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
        {...listProps}
        query={query}
        items={toItems?.(query.items)}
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
          icon: emptyIcon,
          title: t(`empty.${segment}.title`),
          message: t(`empty.${segment}.message`),
          action: segment === 'cycles' ? createAction : undefined,
        }}
      />
    </ScreenLayout>
  );
}
