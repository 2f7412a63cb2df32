import {useTranslation} from 'react-i18next';

import {ListItem} from '../../components';
import {joinDetails} from '../../utils/joinDetails';

export function RowErrorItem({error}) {
  const {t} = useTranslation('import');
  return (
    <ListItem
      icon="alert-circle"
      iconColor="danger"
      title={joinDetails(t('preview.row', {row: error.row}), error.column)}
      subtitle={t([`rowErrors.${error.code}`, 'rowErrors.unknown'], {
        replace: error,
      })}
    />
  );
}
