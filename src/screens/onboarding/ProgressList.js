import {useTranslation} from 'react-i18next';

import {PagedList} from '../../components';
import {usePagedQuery, useSession} from '../../store';
import {ProgressRow} from './ProgressRow';

const getMemberId = progress => progress.member.id;

export function ProgressList({onAssign, onCreateTemplate}) {
  const {t} = useTranslation('onboarding');
  const {isHr} = useSession();
  const query = usePagedQuery('listOnboardingProgress', {});
  const templates = usePagedQuery('listOnboardingTemplates', {}, {skip: !isHr});
  const hasNoTemplate = templates.data?.items.length === 0;

  function getEmptyContent() {
    if (!isHr) {
      return {message: t('people.emptyMessageManager')};
    }
    if (hasNoTemplate) {
      return {
        message: t('people.emptyMessageNoTemplate'),
        action: {
          label: t('templates.create'),
          onlineOnly: true,
          onPress: onCreateTemplate,
        },
      };
    }
    return {
      message: t('people.emptyMessageHr'),
      action: {label: t('assign.title'), onlineOnly: true, onPress: onAssign},
    };
  }

  return (
    <PagedList
      query={query}
      getKey={getMemberId}
      getSection={({doneCount, itemCount}) =>
        doneCount < itemCount ? t('people.inProgress') : t('people.finished')
      }
      renderItem={progress => <ProgressRow progress={progress} />}
      empty={{
        icon: 'user-plus',
        title: t('people.emptyTitle'),
        ...getEmptyContent(),
      }}
    />
  );
}
