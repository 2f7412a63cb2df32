import {useTranslation} from 'react-i18next';

import {PasswordField} from '../../components';
import {schemaLimits} from '../../services/api';

const {minLength} = schemaLimits.SignUpInput.password;

export function NewPasswordField(fieldProps) {
  const {t} = useTranslation('auth');
  return (
    <PasswordField
      isNew
      label={t('fields.newPassword')}
      hint={t('fields.passwordHint', {minimum: minLength})}
      {...fieldProps}
    />
  );
}
