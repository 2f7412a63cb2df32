import {useTranslation} from 'react-i18next';

import {PagedList} from '../../components';
import {usePagedQuery, useSession} from '../../store';
import {ProgressRow} from './ProgressRow';

const getMemberId = progress => progress.member.id;

export function ProgressList({header, onAssign}) {
  const {t} = useTranslation('onboarding');
  const {isHr} = useSession();
  const query = usePagedQuery('listOnboardingProgress', {});

  return (
    <PagedList
      query={query}
      header={header}
      getKey={getMemberId}
      getSection={({doneCount, itemCount}) =>
        doneCount < itemCount ? t('people.inProgress') : t('people.finished')
      }
      renderItem={progress => <ProgressRow progress={progress} />}
      empty={{
        icon: 'user-plus',
        title: t('people.emptyTitle'),
        message: isHr
          ? t('people.emptyMessageHr')
          : t('people.emptyMessageManager'),
        action: isHr
          ? {label: t('assign.title'), onPress: onAssign, onlineOnly: true}
          : undefined,
      }}
    />
  );
}
