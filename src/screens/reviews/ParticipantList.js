import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  ActionMenuSheet,
  PagedList,
  SegmentedControl,
  useSheet,
} from '../../components';
import {usePagedQuery, useSession} from '../../store';
import {CycleSummary} from './CycleSummary';
import {ParticipantRow} from './ParticipantRow';
import {ReassignSheet} from './ReassignSheet';
import {isSubmitted} from './reviewRules';

const FILTERS = ['all', 'incomplete'];

function findSubmittedReviewId({
  managerStatus,
  managerReviewId,
  selfStatus,
  selfReviewId,
}) {
  if (isSubmitted(managerStatus)) {
    return managerReviewId;
  }
  return isSubmitted(selfStatus) ? selfReviewId : null;
}

export function ParticipantList({cycle, refetchCycle, searchToggle}) {
  const {t} = useTranslation('reviews');
  const navigation = useNavigation();
  const {member} = useSession();
  const menuSheet = useSheet();
  const reassignSheet = useSheet();
  const [filter, setFilter] = useState(FILTERS[0]);
  const query = usePagedQuery('listReviewParticipants', {
    id: cycle.id,
    search: searchToggle.search,
    incomplete: filter === 'incomplete' || undefined,
  });
  const refetch = () => Promise.all([refetchCycle(), query.refetch()]);

  function listActions(participant) {
    const reviewId = findSubmittedReviewId(participant);
    const canReassign =
      cycle.status === 'open' &&
      participant.managerStatus === 'draft' &&
      !participant.isDeactivated;
    return [
      reviewId && {
        icon: 'book-open',
        label: t('participants.read'),
        onPress: () => navigation.navigate('ReviewDetail', {reviewId}),
      },
      canReassign && {
        icon: 'user-check',
        label: t('reassign.label'),
        onlineOnly: true,
        onPress: () => reassignSheet.open(participant),
      },
    ].filter(Boolean);
  }

  function renderParticipant(participant) {
    const hasActions = listActions(participant).length > 0;
    return (
      <ParticipantRow
        participant={participant}
        isOwn={participant.member.id === member.id}
        isCycleShared={Boolean(cycle.sharedAt)}
        onPress={hasActions ? () => menuSheet.open(participant) : undefined}
      />
    );
  }

  return (
    <>
      <PagedList
        query={{...query, refetch}}
        getKey={participant => participant.member.id}
        renderItem={renderParticipant}
        header={
          <>
            {searchToggle.field ?? <CycleSummary cycle={cycle} />}
            <SegmentedControl
              segments={FILTERS.map(value => ({
                value,
                label: t(`participants.filters.${value}`),
              }))}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        isFiltered={Boolean(searchToggle.search)}
        onClearFilters={searchToggle.clear}
        empty={{icon: 'check-circle', title: t('participants.complete')}}
      />
      {menuSheet.payload ? (
        <ActionMenuSheet
          {...menuSheet.props}
          title={menuSheet.payload.member.displayName}
          actions={listActions(menuSheet.payload)}
        />
      ) : null}
      <ReassignSheet
        {...reassignSheet.props}
        participant={reassignSheet.payload}
      />
    </>
  );
}
