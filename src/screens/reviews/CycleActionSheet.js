import {useTranslation} from 'react-i18next';

import {ConfirmationSheet, InlineAlert, useGoBack} from '../../components';
import {
  useCloseReviewCycleMutation,
  useDeleteReviewCycleMutation,
  useOpenReviewCycleMutation,
  useRemindReviewersMutation,
  useShareReviewCycleMutation,
} from '../../services/api';
import {getCompletion} from './reviewRules';

/** Confirms and runs `action`: open, remind, share, close or delete. */
export function CycleActionSheet({cycle, action, ...sheetProps}) {
  const {t} = useTranslation('reviews');
  const goBack = useGoBack();
  const [openCycle] = useOpenReviewCycleMutation();
  const [remindReviewers] = useRemindReviewersMutation();
  const [shareCycle] = useShareReviewCycleMutation();
  const [closeCycle] = useCloseReviewCycleMutation();
  const [deleteCycle] = useDeleteReviewCycleMutation();
  const mutations = {
    open: openCycle,
    remind: remindReviewers,
    share: shareCycle,
    close: closeCycle,
    delete: deleteCycle,
  };
  const {done, total} = getCompletion(cycle);
  const warnsOfUnsubmitted =
    (action === 'share' || action === 'close') &&
    cycle.status === 'open' &&
    done < total;

  return (
    <ConfirmationSheet
      {...sheetProps}
      title={t(`cycleActions.${action}.title`, {name: cycle.name})}
      message={t(`cycleActions.${action}.message`)}
      confirmLabel={t(`cycleActions.${action}.label`)}
      destructive={action === 'close' || action === 'delete'}
      successMessage={result =>
        t(`cycleActions.${action}.done`, {count: result?.remindedCount})
      }
      onConfirm={() => mutations[action]({id: cycle.id}).unwrap()}
      onSuccess={action === 'delete' ? goBack : undefined}>
      {warnsOfUnsubmitted ? (
        <InlineAlert
          tone="warning"
          message={t(`unsubmitted.${action}`, {count: total - done})}
        />
      ) : null}
    </ConfirmationSheet>
  );
}
