import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../IconButton';
import {TextField} from './TextField';

/** `isNew` lets the password manager suggest a password instead of filling one in. */
export function PasswordField({isNew = false, ...fieldProps}) {
  const {t} = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      type="password"
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off' : 'eye'}
          size={17}
          color="textTertiary"
          label={
            isRevealed
              ? t('common:labels.hidePassword')
              : t('common:labels.showPassword')
          }
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
