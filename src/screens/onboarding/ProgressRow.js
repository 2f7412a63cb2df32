import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ListItem, MemberAvatar, ProgressBar, TagBadge} from '../../components';
import {joinDetails} from '../../utils/joinDetails';
import {useHireDateText} from './useHireDateText';

/** One person's progress, which opens their checklist. `isOwn` words it for the new hire. */
export function ProgressRow({progress, isOwn = false}) {
  const {t} = useTranslation('onboarding');
  const navigation = useNavigation();
  const {member, itemCount, doneCount, overdueCount} = progress;
  const hireDateText = useHireDateText(progress.hireDate);
  const countText = t('progress.done', {done: doneCount, total: itemCount});
  const overdueText =
    overdueCount > 0 && t('progress.overdue', {count: overdueCount});
  const title = isOwn ? t('checklist.ownTitle') : member.displayName;
  const subtitle = joinDetails(countText, !isOwn && hireDateText);

  return (
    <ListItem
      title={title}
      subtitle={subtitle}
      accessibilityLabel={joinDetails(title, subtitle, overdueText)}
      leading={isOwn ? null : <MemberAvatar name={member.displayName} />}
      badge={
        overdueText && !isOwn ? (
          <TagBadge tone="danger" label={overdueText} />
        ) : null
      }
      chevron={isOwn}
      onPress={() =>
        navigation.navigate('OnboardingChecklist', {memberId: member.id})
      }>
      <ProgressBar
        value={doneCount / itemCount}
        tone={doneCount === itemCount ? 'success' : undefined}
      />
    </ListItem>
  );
}
