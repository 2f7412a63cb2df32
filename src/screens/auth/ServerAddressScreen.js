import {useTranslation} from 'react-i18next';

import {
  FormLayout,
  Row,
  Text,
  TextButton,
  TextField,
  useSubmitForm,
} from '../../components';
import {normalizeServerAddress} from '../../services/api';
import {useServices} from '../../services/device/ServicesContext';
import {useServerAddress} from '../../store';

export function ServerAddressScreen({navigation}) {
  const {t} = useTranslation('auth');
  const {defaultServerUrl, requiresHttps} = useServices().config;
  const {serverAddress, setServerAddress} = useServerAddress();
  const form = useSubmitForm({
    defaultValues: {address: serverAddress},
    onSubmit: ({address}) => setServerAddress(normalizeServerAddress(address)),
    successMessage: t('server.saved'),
    onSuccess: () => navigation.goBack(),
  });

  function validateAddress(text) {
    const address = normalizeServerAddress(text);
    if (address === null) {
      return t('server.invalid');
    }
    if (requiresHttps && !address.startsWith('https://')) {
      return t('server.insecure');
    }
    return true;
  }

  function fillDefaultAddress() {
    form.setValue('address', defaultServerUrl, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <FormLayout
      form={form}
      title={t('server.title')}
      submitLabel={t('common:actions.save')}
      onlineOnly={false}>
      <Text color="textSecondary">{t('server.introduction')}</Text>
      <TextField
        name="address"
        type="url"
        required
        label={t('server.address')}
        hint={t('server.example')}
        rules={{validate: validateAddress}}
      />
      {defaultServerUrl !== '' && defaultServerUrl !== serverAddress && (
        <Row>
          <TextButton
            label={t('server.useDefault')}
            onPress={fillDefaultAddress}
          />
        </Row>
      )}
    </FormLayout>
  );
}
