import {useTranslation} from 'react-i18next';

import {
  ActionMenuSheet,
  hasUsableData,
  PagedList,
  ScreenLayout,
  useSheet,
} from '../../components';
import {useGetOnboardingProgressQuery} from '../../services/api';
import {usePagedQuery, useSession} from '../../store';
import {AssignSheet} from './AssignSheet';
import {ChecklistHeader} from './ChecklistHeader';
import {RemoveChecklistSheet} from './RemoveChecklistSheet';
import {StepRow} from './StepRow';

export function ChecklistScreen({route}) {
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
  const menuSheet = useSheet();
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
      query={query}
      actions={[
        canManage &&
          progress.itemCount > 0 && {
            icon: 'more-horizontal',
            label: t('common:actions.more'),
            onPress: menuSheet.open,
          },
      ]}>
      <PagedList
        query={{...query, refetch}}
        header={progress && <ChecklistHeader progress={progress} />}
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
            {...menuSheet.props}
            title={progress.member.displayName}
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
