import {useTranslation} from 'react-i18next';

import {FormLayout, Text, useSubmitForm} from '../../components';
import {useSetDelegateMutation} from '../../services/api';
import {useSession} from '../../store';
import {MemberField} from '../people/MemberField';

export function DelegateScreen({navigation}) {
  const {t} = useTranslation('approvals');
  const {member} = useSession();
  const [setDelegate] = useSetDelegateMutation();
  const form = useSubmitForm({
    defaultValues: {delegateId: member.delegateId},
    onSubmit: body => setDelegate({body}).unwrap(),
    successMessage: t('delegate.saved'),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormLayout
      form={form}
      title={t('delegate.title')}
      submitLabel={t('common:actions.save')}>
      <Text color="textSecondary">{t('delegate.explanation')}</Text>
      <MemberField
        name="delegateId"
        label={t('delegate.field')}
        placeholder={t('delegate.nobody')}
        hint={t('delegate.hint')}
        initialName={member.delegateName}
        filter={{status: 'active'}}
        isEligible={candidate => candidate.id !== member.id}
        optional
      />
    </FormLayout>
  );
}
