import {useTranslation} from 'react-i18next';

import {SelectField, TextField} from '../../components';

export function OrganizationFields({options}) {
  const {t} = useTranslation('settings');
  return (
    <>
      <TextField
        name="name"
        label={t('organization.name')}
        autoCapitalize="words"
        textContentType="organizationName"
      />
      <SelectField
        name="timeZone"
        label={t('organization.timeZone')}
        hint={t('organization.timeZoneHint')}
        options={options.timeZones}
        searchable
      />
      <SelectField
        name="currency"
        label={t('organization.currency')}
        hint={t('organization.currencyHint')}
        options={options.currencies}
        searchable
        required
      />
    </>
  );
}
