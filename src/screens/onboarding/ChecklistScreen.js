import {useTranslation} from 'react-i18next';

import {
  ActionMenuSheet,
  ConfirmationSheet,
  hasUsableData,
  ListItem,
  ListSection,
  MemberAvatar,
  MetricRow,
  PagedList,
  ScreenLayout,
  useFormatters,
  useSheet,
} from '../../components';
import {
  useDeleteOnboardingChecklistMutation,
  useGetOnboardingProgressQuery,
} from '../../services/api';
import {usePagedQuery, useSession} from '../../store';
import {joinDetails} from '../../utils/joinDetails';
import {AssignSheet} from './AssignSheet';
import {useHireDateText} from './ProgressRow';
import {StepRow} from './StepRow';

function ChecklistHeader({progress, onOpenProfile}) {
  const {t} = useTranslation('onboarding');
  const {formatNumber} = useFormatters();
  const {member, itemCount, doneCount, overdueCount} = progress;
  const hireDateText = useHireDateText(progress.hireDate);
  const metrics = [
    {label: t('checklist.done'), value: formatNumber(doneCount)},
    {label: t('checklist.open'), value: formatNumber(itemCount - doneCount)},
    {
      label: t('common:words.overdue'),
      value: formatNumber(overdueCount),
      color: overdueCount > 0 ? 'danger' : undefined,
    },
  ];

  return (
    <>
      <ListSection>
        <ListItem
          title={member.displayName}
          subtitle={joinDetails(member.team, hireDateText)}
          leading={
            <MemberAvatar name={member.displayName} size="large" decorative />
          }
          onPress={onOpenProfile}
        />
      </ListSection>
      {itemCount > 0 ? <MetricRow metrics={metrics} /> : null}
    </>
  );
}

function RemoveChecklistSheet({member, ...sheetProps}) {
  const {t} = useTranslation('onboarding');
  const [deleteChecklist] = useDeleteOnboardingChecklistMutation();
  return (
    <ConfirmationSheet
      {...sheetProps}
      title={t('checklist.removeTitle', {name: member.displayName})}
      message={t('checklist.removeMessage')}
      confirmLabel={t('checklist.remove')}
      onConfirm={() => deleteChecklist({id: member.id}).unwrap()}
      successMessage={t('checklist.removed')}
    />
  );
}

export function ChecklistScreen({route, navigation}) {
  const {t} = useTranslation('onboarding');
  const {member: ownMember, isHr} = useSession();
  const memberId = route.params?.memberId ?? ownMember.id;
  const isOwn = memberId === ownMember.id;
  const query = usePagedQuery('listOnboardingItems', {memberId});
  const progressQuery = useGetOnboardingProgressQuery({id: memberId});
  const progress = hasUsableData(progressQuery)
    ? progressQuery.currentData
    : undefined;
  const canManage = isHr && progress !== undefined;
  const menu = useSheet();
  const assignSheet = useSheet();
  const removeSheet = useSheet();
  const assignAction = {
    label: t('assign.title'),
    onPress: assignSheet.open,
    onlineOnly: true,
  };
  const refetch = () => Promise.all([query.refetch(), progressQuery.refetch()]);
  const describeOwner = ({ownerRole}) =>
    isOwn && ownerRole === 'employee' ? null : t(`owners.${ownerRole}`);

  return (
    <ScreenLayout
      title={isOwn ? t('checklist.ownTitle') : t('checklist.title')}
      scroll={false}
      actions={[
        canManage &&
          progress.itemCount > 0 && {
            icon: 'more-horizontal',
            label: t('common:actions.more'),
            onPress: menu.open,
          },
      ]}>
      <PagedList
        query={{...query, refetch}}
        header={
          progress && (
            <ChecklistHeader
              progress={progress}
              onOpenProfile={() =>
                navigation.navigate('MemberProfile', {memberId})
              }
            />
          )
        }
        renderItem={item => (
          <StepRow item={item} detail={describeOwner(item)} />
        )}
        empty={{
          icon: 'clipboard',
          title: t('checklist.emptyTitle'),
          message: t('checklist.emptyMessage'),
          action: canManage ? assignAction : undefined,
        }}
      />
      {canManage ? (
        <>
          <ActionMenuSheet
            {...menu.props}
            actions={[
              {icon: 'plus', ...assignAction},
              {
                icon: 'trash-2',
                label: t('checklist.remove'),
                onPress: removeSheet.open,
                destructive: true,
                onlineOnly: true,
              },
            ]}
          />
          <AssignSheet {...assignSheet.props} member={progress.member} />
          <RemoveChecklistSheet
            {...removeSheet.props}
            member={progress.member}
          />
        </>
      ) : null}
    </ScreenLayout>
  );
}
