import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormLayout, InlineAlert, useSubmitForm} from '../../components';
import {schemaLimits, useUpdateOrganizationMutation} from '../../services/api';
import {useSession, useSessionActions} from '../../store';
import {OrganizationFields} from './OrganizationFields';
import {OrganizationOptionsBoundary} from './OrganizationOptionsBoundary';

export function OrganizationSettingsScreen({navigation}) {
  const {t} = useTranslation('settings');

  return (
    <OrganizationOptionsBoundary title={t('organization.title')}>
      {options => (
        <OrganizationForm
          options={options}
          onSaved={() => navigation.goBack()}
        />
      )}
    </OrganizationOptionsBoundary>
  );
}

function OrganizationForm({options, onSaved}) {
  const {t} = useTranslation('settings');
  const {name, timeZone, currency} = useSession().organization;
  const {refreshSession} = useSessionActions();
  const [updateOrganization] = useUpdateOrganizationMutation();
  const form = useSubmitForm({
    defaultValues: {name, timeZone, currency},
    limits: schemaLimits.OrganizationInput,
    onSubmit: async body => {
      await updateOrganization({body}).unwrap();
      await refreshSession();
    },
    successMessage: t('organization.saved'),
    onSuccess: onSaved,
  });
  const values = useWatch({control: form.control});

  return (
    <FormLayout
      form={form}
      title={t('organization.title')}
      submitLabel={t('common:actions.save')}>
      <OrganizationFields options={options} />
      {values.timeZone !== timeZone && (
        <InlineAlert
          tone="warning"
          message={t('organization.timeZoneWarning')}
        />
      )}
      {values.currency !== currency && (
        <InlineAlert
          tone="warning"
          message={t('organization.currencyWarning', {
            currency: values.currency,
          })}
        />
      )}
    </FormLayout>
  );
}
