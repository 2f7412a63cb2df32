import {useTranslation} from 'react-i18next';

import {FormSheet} from '../../components';
import {useAssignOnboardingTemplateMutation} from '../../services/api';
import {MemberField} from '../people/MemberField';
import {TemplateField} from './TemplateField';

/** Gives a person the steps of a template. `template` and `member` prefill the fields. */
export function AssignSheet({template, member, ...sheetProps}) {
  const {t} = useTranslation('onboarding');
  const [assignTemplate] = useAssignOnboardingTemplateMutation();

  return (
    <FormSheet
      {...sheetProps}
      title={t('assign.title')}
      submitLabel={t('assign.submit')}
      defaultValues={{
        templateId: template?.id ?? null,
        memberId: member?.id ?? null,
      }}
      onSubmit={({templateId, memberId}) =>
        assignTemplate({id: templateId, body: {memberId}}).unwrap()
      }
      successMessage={t('assign.done')}>
      <TemplateField name="templateId" initialName={template?.name} />
      <MemberField
        name="memberId"
        label={t('assign.person')}
        hint={t('assign.hint')}
        initialName={member?.displayName}
        required
      />
    </FormSheet>
  );
}
