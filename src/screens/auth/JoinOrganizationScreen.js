import {useTranslation} from 'react-i18next';

import {FormLayout, Text, TextField, useSubmitForm} from '../../components';
import {schemaLimits, useAcceptInviteMutation} from '../../services/api';
import {useEnterOrganization} from './useEnterOrganization';

export function JoinOrganizationScreen({route}) {
  const {t} = useTranslation('auth');
  const enterOrganization = useEnterOrganization();
  const [acceptInvite] = useAcceptInviteMutation();
  const form = useSubmitForm({
    defaultValues: {code: route.params?.code ?? ''},
    limits: schemaLimits.InviteCodeInput,
    onSubmit: body => enterOrganization(acceptInvite({body})),
  });

  return (
    <FormLayout
      form={form}
      title={t('join.title')}
      submitLabel={t('join.submit')}
      onlineOnly={false}
      confirmDiscard={false}>
      <Text color="textSecondary">{t('join.introduction')}</Text>
      <TextField
        name="code"
        type="code"
        label={t('join.code')}
        hint={t('join.codeHint')}
      />
    </FormLayout>
  );
}
