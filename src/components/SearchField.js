import {useTranslation} from 'react-i18next';

import {TextBox} from './form/TextBox';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

/** The API's limit on a `search` parameter. */
export const MAX_SEARCH_LENGTH = 100;

export function SearchField({value, onChangeText, placeholder, ...inputProps}) {
  const {t} = useTranslation();
  const label = placeholder ?? t('common:actions.search');
  return (
    <TextBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" size={18} color="textTertiary" />}
      trailing={
        value ? (
          <IconButton
            icon="x"
            size={18}
            color="textTertiary"
            label={t('common:labels.clearSearch')}
            onPress={() => onChangeText('')}
          />
        ) : null
      }
      {...inputProps}
    />
  );
}
