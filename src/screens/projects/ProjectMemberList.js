import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
  Button,
  ConfirmationSheet,
  IconButton,
  ListItem,
  MemberAvatar,
  PagedList,
  ScreenFooter,
  TagBadge,
  useAction,
  useEnums,
  useSheet,
} from '../../components';
import {
  useAddProjectMemberMutation,
  useRemoveProjectMemberMutation,
} from '../../services/api';
import {usePagedQuery} from '../../store';
import {joinDetails} from '../../utils/joinDetails';
import {MemberChooser} from '../people/MemberChooser';
import {canChangeMembers} from './projectRules';

function ProjectMemberRow({project, member, onRemove}) {
  const {t} = useTranslation('projects');
  const {getEnumLabel} = useEnums();
  const navigation = useNavigation();
  const isOwner = member.id === project.ownerId;
  return (
    <ListItem
      title={member.displayName}
      subtitle={joinDetails(
        member.team,
        member.status !== 'active' &&
          getEnumLabel('memberStatus', member.status),
      )}
      leading={<MemberAvatar name={member.displayName} />}
      trailing={
        isOwner ? <TagBadge tone="accent" label={t('fields.owner')} /> : null
      }
      control={
        canChangeMembers(project) && !isOwner ? (
          <IconButton
            icon="user-minus"
            size={18}
            color="textTertiary"
            label={t('common:labels.remove', {name: member.displayName})}
            onlineOnly
            onPress={() => onRemove(member)}
          />
        ) : null
      }
      onPress={() =>
        navigation.navigate('MemberProfile', {memberId: member.id})
      }
    />
  );
}

function AddMemberFooter({projectId, members}) {
  const {t} = useTranslation('projects');
  const chooserSheet = useSheet();
  const [addProjectMember] = useAddProjectMemberMutation();
  const [addMember, isAdding] = useAction(
    member => addProjectMember({id: projectId, memberId: member.id}).unwrap(),
    {successMessage: t('members.added')},
  );
  const isEligible = member =>
    member.status !== 'deactivated' &&
    !members.some(({id}) => id === member.id);
  return (
    <>
      <ScreenFooter>
        <Button
          icon="user-plus"
          label={t('members.add')}
          busy={isAdding}
          onlineOnly
          onPress={chooserSheet.open}
        />
      </ScreenFooter>
      <MemberChooser
        {...chooserSheet.props}
        title={t('members.add')}
        isEligible={isEligible}
        onSelect={addMember}
      />
    </>
  );
}

export function ProjectMemberList({project, header}) {
  const {t} = useTranslation('projects');
  const query = usePagedQuery('listMembers', {projectId: project.id});
  const removalSheet = useSheet();
  const [removeProjectMember] = useRemoveProjectMemberMutation();

  return (
    <>
      <PagedList
        query={query}
        header={header}
        renderItem={member => (
          <ProjectMemberRow
            project={project}
            member={member}
            onRemove={removalSheet.open}
          />
        )}
      />
      {canChangeMembers(project) ? (
        <AddMemberFooter projectId={project.id} members={query.items} />
      ) : null}
      <ConfirmationSheet
        {...removalSheet.props}
        title={t('members.removeTitle', {
          name: removalSheet.payload?.displayName ?? '',
        })}
        message={t('members.removeMessage', {project: project.name})}
        confirmLabel={t('common:actions.remove')}
        successMessage={t('members.removed')}
        onConfirm={() =>
          removeProjectMember({
            id: project.id,
            memberId: removalSheet.payload.id,
          }).unwrap()
        }
      />
    </>
  );
}
