import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ListItem, ListSection} from '../../components';

/** Home's link to the reviews that the user has yet to submit. */
export function OpenReviewsCard({count}) {
  const {t} = useTranslation('reviews');
  const navigation = useNavigation();
  return (
    <ListSection>
      <ListItem
        icon="award"
        iconColor="accent"
        title={t('openCount', {count})}
        onPress={() => navigation.navigate('Performance', {segment: 'open'})}
      />
    </ListSection>
  );
}
