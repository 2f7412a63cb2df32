import {useTranslation} from 'react-i18next';

import {
  FormLayout,
  TextField,
  useFormatters,
  useSubmitForm,
} from '../../components';
import {schemaLimits, useCreateInviteMutation} from '../../services/api';
import {EmploymentFields} from './EmploymentFields';

export function InviteFormScreen({navigation}) {
  const {t} = useTranslation('people');
  const {today} = useFormatters();
  const [createInvite] = useCreateInviteMutation();
  const form = useSubmitForm({
    defaultValues: {
      email: '',
      displayName: '',
      role: 'employee',
      managerId: null,
      team: '',
      hireDate: today,
    },
    limits: schemaLimits.InviteInput,
    onSubmit: body => createInvite({body}).unwrap(),
    successMessage: t('invite.created'),
    // The profile of an invited person shows their code.
    onSuccess: ({id}) => navigation.replace('MemberProfile', {memberId: id}),
  });

  return (
    <FormLayout
      form={form}
      title={t('invite.title')}
      submitLabel={t('invite.submit')}>
      {/* Autofill would offer the inviter's own email and name. */}
      <TextField
        name="email"
        label={t('fields.email')}
        type="email"
        autoComplete="off"
      />
      <TextField
        name="displayName"
        label={t('fields.name')}
        hint={t('invite.nameHint')}
        type="name"
        autoComplete="off"
        optional
      />
      <EmploymentFields />
    </FormLayout>
  );
}
