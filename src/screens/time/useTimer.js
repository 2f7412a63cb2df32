import {useTranslation} from 'react-i18next';

import {useAction} from '../../components';
import {useGetTimerQuery} from '../../services/api';
import {useServices} from '../../services/device/ServicesContext';
import {useConnectivity, useQueuedMutation, useToday} from '../../store';
import {buildCreateRequest, buildStopRequest} from './entryRequests';
import {deriveTimer} from './queuedEntries';
import {useQueuedEntries} from './useQueuedEntries';
import {pickWork} from './work';

/**
 * The member's timer. It has no state of its own: the cached server timer and
 * the offline queue are both persisted, so it survives a restart.
 */
export function useTimer() {
  const {t} = useTranslation('time');
  const {createUuid} = useServices();
  const submit = useQueuedMutation();
  const {isOffline} = useConnectivity();
  const {data, isLoading} = useGetTimerQuery();
  const {running, lastEntry} = deriveTimer(
    data,
    useQueuedEntries(),
    useToday(),
  );

  function startTimer(work) {
    const start = new Date().toISOString();
    const entry = {...pickWork(work), id: createUuid(), start, end: null};
    // The explicit stop keeps the earlier timer's end when the start is refused or arrives late.
    const stopRequests = running ? [buildStopRequest(running, start)] : [];
    return submit([buildCreateRequest(entry), ...stopRequests]);
  }

  const [stopTimer] = useAction(
    () => submit(buildStopRequest(running, new Date().toISOString())),
    {
      successMessage: result =>
        result.data?.needsReview
          ? t('timer.stoppedForReview')
          : t('timer.stopped'),
    },
  );

  return {
    running,
    lastEntry,
    isLoading: isLoading && !isOffline && !running,
    startTimer,
    stopTimer,
  };
}
