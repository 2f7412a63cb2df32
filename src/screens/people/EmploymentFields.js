import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {DateField, PickerField, useEnums} from '../../components';
import {useSession} from '../../store';
import {MemberField} from './MemberField';
import {canAdministerMember, listAssignableRoles} from './memberRules';
import {TeamField} from './TeamField';

/** The role, manager, team and hire date of `member`, which is undefined in an invitation. */
export function EmploymentFields({member}) {
  const {t} = useTranslation('people');
  const {getEnumOptions} = useEnums();
  const session = useSession();
  const [role, managerName] = useWatch({name: ['role', 'managerName']});
  const isRoleLocked = Boolean(member) && !canAdministerMember(session, member);
  const canBeManager = ({id, status}) =>
    id !== member?.id && status !== 'deactivated';

  return (
    <>
      <PickerField
        name="role"
        label={t('fields.role')}
        hint={isRoleLocked ? t('form.roleLocked') : t(`roleHints.${role}`)}
        options={getEnumOptions(
          'role',
          isRoleLocked ? [role] : listAssignableRoles(session),
        )}
        disabled={isRoleLocked}
      />
      <MemberField
        name="managerId"
        label={t('fields.manager')}
        hint={t('form.managerHint')}
        initialName={managerName}
        isEligible={canBeManager}
        optional
      />
      <TeamField />
      <DateField name="hireDate" label={t('fields.hireDate')} />
    </>
  );
}
