import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ListSection} from '../../components';
import {OwnedStepRow} from './OwnedStepRow';
import {ProgressRow} from './ProgressRow';

/** Home's card with the next steps that the user owns. `summary` is the dashboard's `onboarding`. */
export function OnboardingCard({summary: {nextItems, openCount, ownProgress}}) {
  const {t} = useTranslation('onboarding');
  const navigation = useNavigation();
  const isNewHire = ownProgress.doneCount < ownProgress.itemCount;

  return (
    <ListSection
      title={t('card.title', {count: openCount})}
      action={{
        label: t('common:actions.viewAll'),
        onPress: () => navigation.navigate('Onboarding', {segment: 'steps'}),
      }}>
      {isNewHire ? <ProgressRow progress={ownProgress} isOwn /> : null}
      {nextItems.map(item => (
        <OwnedStepRow key={item.id} item={item} />
      ))}
    </ListSection>
  );
}
