import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button, EmptyPlaceholder, ScreenLayout} from '../../components';
import {UnsentInvitesNotice} from '../people/UnsentInvitesNotice';
import {ImportCounts} from './ImportCounts';

export function ImportResult({result}) {
  const {t} = useTranslation('import');
  const navigation = useNavigation();
  return (
    <ScreenLayout
      title={t('title')}
      footer={
        <Button
          label={t('result.viewPeople')}
          onPress={() => navigation.popTo('People')}
        />
      }>
      <EmptyPlaceholder
        icon="check"
        title={t('result.title')}
        message={t('result.message')}
      />
      <ImportCounts result={result} />
      <UnsentInvitesNotice />
    </ScreenLayout>
  );
}
