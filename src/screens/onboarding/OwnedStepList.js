import {useTranslation} from 'react-i18next';

import {ListSection, PagedList} from '../../components';
import {useGetOnboardingProgressQuery} from '../../services/api';
import {usePagedQuery, useSession} from '../../store';
import {OwnedStepRow} from './OwnedStepRow';
import {ProgressRow} from './ProgressRow';

/** The open steps that the user owns, under the progress of their own checklist if they have one. */
export function OwnedStepList() {
  const {t} = useTranslation('onboarding');
  const {member} = useSession();
  const query = usePagedQuery('listOnboardingItems', {assignedToMe: true});
  const {data: ownProgress} = useGetOnboardingProgressQuery({id: member.id});
  const ownChecklist =
    ownProgress?.itemCount > 0 ? (
      <ListSection>
        <ProgressRow progress={ownProgress} isOwn />
      </ListSection>
    ) : null;

  return (
    <PagedList
      query={query}
      header={ownChecklist}
      getSection={item =>
        item.overdue ? t('common:words.overdue') : t('steps.upcoming')
      }
      renderItem={item => <OwnedStepRow item={item} />}
      empty={{
        icon: 'check-circle',
        title: t('steps.emptyTitle'),
        message: t('steps.emptyMessage'),
      }}
    />
  );
}
