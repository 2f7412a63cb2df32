import {useTranslation} from 'react-i18next';

import {
  ActionMenuSheet,
  Button,
  hasUsableData,
  InlineAlert,
  ListItem,
  ListSection,
  ListSkeleton,
  QueryFallback,
  ScreenLayout,
  useSearchToggle,
  useSheet,
} from '../../components';
import {useGetReviewCycleQuery} from '../../services/api';
import {CycleActionSheet} from './CycleActionSheet';
import {CycleSummary} from './CycleSummary';
import {ParticipantList} from './ParticipantList';

const ACTION_ICONS = {
  open: 'play',
  remind: 'bell',
  share: 'eye',
  close: 'lock',
  delete: 'trash-2',
};

/** Lists what HR can do with `cycle`. The first is the next step. */
function listCycleActions({status, sharedAt, managerSubmittedCount}) {
  if (status === 'draft') {
    return ['open', 'delete'];
  }
  const sharing = sharedAt ? [] : ['share'];
  if (status === 'closed') {
    return sharing;
  }
  return managerSubmittedCount === 0
    ? ['remind', ...sharing, 'close']
    : [...sharing, 'close', 'remind'];
}

function DraftCycle({cycle, onEdit}) {
  const {t} = useTranslation('reviews');
  return (
    <>
      <CycleSummary cycle={cycle} />
      <InlineAlert tone="info" message={t('cycle.draftNote')} />
      <ListSection
        title={t('criteria.title')}
        action={{
          label: t('common:actions.edit'),
          onlineOnly: true,
          onPress: onEdit,
        }}>
        {cycle.criteria.map(criterion => (
          <ListItem key={criterion} title={criterion} titleLines={0} />
        ))}
      </ListSection>
    </>
  );
}

export function ReviewCycleDetailScreen({route, navigation}) {
  const {t} = useTranslation('reviews');
  const {cycleId} = route.params;
  const query = useGetReviewCycleQuery({id: cycleId});
  const menuSheet = useSheet();
  const actionSheet = useSheet();
  const searchToggle = useSearchToggle(t('participants.search'));
  const cycle = query.currentData;
  const isDraft = cycle?.status === 'draft';

  function renderLayout() {
    const actions = listCycleActions(cycle);
    const openForm = () => navigation.navigate('ReviewCycleForm', {cycleId});
    const toControl = action => ({
      label: t(`cycleActions.${action}.label`),
      onlineOnly: true,
      onPress: () => actionSheet.open(action),
    });
    return (
      <ScreenLayout
        title={t('cycle.title')}
        scroll={isDraft}
        query={query}
        actions={[
          !isDraft && searchToggle.action,
          actions.length > 1 && {
            icon: 'more-horizontal',
            label: t('common:actions.more'),
            onPress: menuSheet.open,
          },
        ]}
        footer={
          actions.length > 0 ? <Button {...toControl(actions[0])} /> : null
        }>
        {isDraft ? (
          <DraftCycle cycle={cycle} onEdit={openForm} />
        ) : (
          <ParticipantList cycle={cycle} searchToggle={searchToggle} />
        )}
        <ActionMenuSheet
          {...menuSheet.props}
          title={cycle.name}
          actions={[
            isDraft && {
              icon: 'edit-2',
              label: t('cycleForm.editTitle'),
              onlineOnly: true,
              onPress: openForm,
            },
            ...actions.map(action => ({
              ...toControl(action),
              icon: ACTION_ICONS[action],
              destructive: action === 'delete',
            })),
          ]}
        />
      </ScreenLayout>
    );
  }

  // The sheet stays outside the layout, which is replaced when the cycle is opened or deleted.
  return (
    <>
      {hasUsableData({...query, data: cycle}) ? (
        renderLayout()
      ) : (
        <ScreenLayout title={t('cycle.title')}>
          <QueryFallback
            query={query}
            skeleton={<ListSkeleton variant="detail" />}
          />
        </ScreenLayout>
      )}
      {cycle ? (
        <CycleActionSheet
          {...actionSheet.props}
          cycle={cycle}
          action={actionSheet.payload}
        />
      ) : null}
    </>
  );
}
