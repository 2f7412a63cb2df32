import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ListItem, ListSection} from '../../components';
import {useSession} from '../../store';

/** The first steps that HR has not taken yet. */
export function SetupSteps({setup}) {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const {isHr} = useSession();

  if (!isHr || (setup.hasColleagues && setup.hasLeaveTypes)) {
    return null;
  }
  return (
    <ListSection title={t('setup.title')}>
      {setup.hasColleagues ? null : (
        <ListItem
          icon="user-plus"
          iconColor="accent"
          title={t('setup.invite')}
          subtitle={t('setup.inviteHint')}
          onPress={() => navigation.navigate('People')}
        />
      )}
      {setup.hasLeaveTypes ? null : (
        <ListItem
          icon="sun"
          iconColor="accent"
          title={t('setup.leaveTypes')}
          subtitle={t('setup.leaveTypesHint')}
          onPress={() => navigation.navigate('LeaveSettings')}
        />
      )}
    </ListSection>
  );
}
