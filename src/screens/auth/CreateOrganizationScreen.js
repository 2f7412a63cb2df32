import {useTranslation} from 'react-i18next';

import {FormLayout, Text, useSubmitForm} from '../../components';
import {schemaLimits, useCreateOrganizationMutation} from '../../services/api';
import {useServices} from '../../services/device/ServicesContext';
import {OrganizationFields} from '../settings/OrganizationFields';
import {OrganizationOptionsBoundary} from '../settings/OrganizationOptionsBoundary';
import {useEnterOrganization} from './useEnterOrganization';

export function CreateOrganizationScreen() {
  const {t} = useTranslation('auth');
  return (
    <OrganizationOptionsBoundary title={t('createOrganization.title')}>
      {options => <CreateOrganizationForm options={options} />}
    </OrganizationOptionsBoundary>
  );
}

/** A phone may report a value that the server does not accept. The user then chooses one. */
function findOptionValue(options, deviceValue) {
  return options.find(option => option.value === deviceValue)?.value ?? null;
}

function CreateOrganizationForm({options}) {
  const {t} = useTranslation('auth');
  const {locale} = useServices();
  const enterOrganization = useEnterOrganization();
  const [createOrganization] = useCreateOrganizationMutation();
  const form = useSubmitForm({
    defaultValues: {
      name: '',
      timeZone: findOptionValue(options.timeZones, locale.getTimeZone()),
      currency: findOptionValue(options.currencies, locale.getCurrency()),
    },
    limits: schemaLimits.OrganizationInput,
    onSubmit: body => enterOrganization(createOrganization({body})),
  });

  return (
    <FormLayout
      form={form}
      title={t('createOrganization.title')}
      submitLabel={t('createOrganization.submit')}
      onlineOnly={false}>
      <Text color="textSecondary">{t('createOrganization.introduction')}</Text>
      <OrganizationFields options={options} />
    </FormLayout>
  );
}
