import {useTranslation} from 'react-i18next';

import {
  ConfirmationSheet,
  hasUsableData,
  InlineAlert,
  ListItem,
  ListSection,
  ListSkeleton,
  QueryFallback,
} from '../../components';
import {
  useDeactivateMemberMutation,
  useGetDeactivationPreviewQuery,
} from '../../services/api';
import {usePagedQuery, useSession} from '../../store';
import {hasOwnerRole} from '../../utils/roles';

// The keys are fields of the API's DeactivationPreview.
const CONSEQUENCE_ICONS = {
  openTaskCount: 'check-square',
  pendingApprovalCount: 'inbox',
  directReportCount: 'users',
  ownedProjectCount: 'folder',
  futureLeaveCount: 'sun',
  unpaidExpenseCount: 'credit-card',
  hasRunningTimer: 'clock',
};

function Consequences({query}) {
  const {t} = useTranslation('people');
  if (!hasUsableData(query)) {
    return (
      <QueryFallback
        query={query}
        skeleton={<ListSkeleton count={3} />}
        plain
      />
    );
  }
  const names = Object.keys(CONSEQUENCE_ICONS).filter(name => query.data[name]);
  if (names.length === 0) {
    return (
      <InlineAlert tone="neutral" message={t('deactivation.noOpenWork')} />
    );
  }
  return (
    <ListSection>
      {names.map(name => (
        <ListItem
          key={name}
          icon={CONSEQUENCE_ICONS[name]}
          title={t(`deactivation.consequences.${name}.title`, {
            count: Number(query.data[name]),
          })}
          subtitle={t(`deactivation.consequences.${name}.effect`)}
        />
      ))}
    </ListSection>
  );
}

function useIsLastOwner(member, {skip}) {
  const {items} = usePagedQuery(
    'listMembers',
    {role: 'owner', status: 'active'},
    {skip: skip || !hasOwnerRole(member.role)},
  );
  return items.length === 1 && items[0].id === member.id;
}

/** Deactivation cannot be confirmed until its consequences are on screen. */
export function DeactivationSheet({member, ...sheetProps}) {
  const {t} = useTranslation('people');
  const isOwn = useSession().member.id === member.id;
  const skip = !sheetProps.visible;
  const query = useGetDeactivationPreviewQuery({id: member.id}, {skip});
  const isLastOwner = useIsLastOwner(member, {skip});
  const [deactivateMember] = useDeactivateMemberMutation();
  const name = member.displayName;
  const message = isOwn
    ? t('deactivation.ownMessage')
    : t('deactivation.message');

  return (
    <ConfirmationSheet
      {...sheetProps}
      title={t('deactivation.title', {name})}
      message={isLastOwner ? undefined : message}
      confirmLabel={t('deactivation.action')}
      disabled={isLastOwner || !hasUsableData(query)}
      successMessage={t('deactivation.done', {name})}
      onConfirm={() => deactivateMember({id: member.id}).unwrap()}>
      {isLastOwner ? (
        <InlineAlert tone="warning" message={t('settings:errors.last_owner')} />
      ) : (
        <Consequences query={query} />
      )}
    </ConfirmationSheet>
  );
}
