import {useTranslation} from 'react-i18next';

import {
  FormLayout,
  hasUsableData,
  ScreenFallback,
  TextField,
  useEditForm,
} from '../../components';
import {
  schemaLimits,
  useGetMemberQuery,
  useUpdateMemberMutation,
} from '../../services/api';
import {EmploymentFields} from './EmploymentFields';

function toFormValues(member) {
  return {
    displayName: member.displayName,
    role: member.role,
    managerId: member.managerId,
    // Not a field: it is a form value so that it changes together with `managerId`.
    managerName: member.managerName ?? '',
    team: member.team ?? '',
    hireDate: member.hireDate,
  };
}

function MemberForm({member, navigation}) {
  const {t} = useTranslation('people');
  const [updateMember] = useUpdateMemberMutation();
  const form = useEditForm({
    record: member,
    toValues: toFormValues,
    limits: schemaLimits.MemberInput,
    errorFields: {last_owner: 'role'},
    onSubmit: body => updateMember({id: member.id, body}).unwrap(),
    successMessage: t('form.saved'),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormLayout
      form={form}
      title={t('form.title')}
      submitLabel={t('common:actions.save')}>
      <TextField
        name="displayName"
        label={t('fields.name')}
        type="name"
        autoComplete="off"
      />
      <EmploymentFields member={member} />
    </FormLayout>
  );
}

export function MemberFormScreen({route, navigation}) {
  const {t} = useTranslation('people');
  const query = useGetMemberQuery({id: route.params.memberId});

  if (!hasUsableData(query)) {
    return (
      <ScreenFallback variant="form" title={t('form.title')} query={query} />
    );
  }
  return <MemberForm member={query.data} navigation={navigation} />;
}
