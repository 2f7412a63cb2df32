import {useTranslation} from 'react-i18next';

import {EmptyPlaceholder} from './EmptyPlaceholder';

export function NoMatchesPlaceholder({onClear, plain}) {
  const {t} = useTranslation();
  return (
    <EmptyPlaceholder
      plain={plain}
      icon="search"
      title={t('common:states.noMatches')}
      action={
        onClear && {
          label: t('common:actions.clear'),
          variant: 'secondary',
          onPress: onClear,
        }
      }
    />
  );
}
