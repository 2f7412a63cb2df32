import {useTranslation} from 'react-i18next';

import {TextField} from '../../components';

/** The email of an account. The content type makes iOS store and fill it with the password. */
export function LoginEmailField() {
  const {t} = useTranslation('auth');
  return (
    <TextField
      name="email"
      type="email"
      label={t('fields.email')}
      textContentType="username"
    />
  );
}
