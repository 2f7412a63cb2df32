import {useRef} from 'react';

import {useServices} from '../services/device/ServicesContext';
import {isRefusalError} from '../utils/errors';

/**
 * Returns `create(body)`, which stores one record however often it is retried after a timeout.
 * `createRecord` and `updateRecord` are the triggers of the record's mutations.
 *
 * The server ignores the body of a repeated id, so a retry with an edited body is followed by
 * `updateRecord`. Without `updateRecord`, an edited body is a new record.
 */
export function useIdempotentCreate(createRecord, updateRecord) {
  const {createUuid} = useServices();
  // The attempts that the server may have stored, each `{id, bodyJson}`.
  const unconfirmedAttemptsRef = useRef([]);

  return async function create(body) {
    const bodyJson = JSON.stringify(body);
    const earlierAttempts = unconfirmedAttemptsRef.current.filter(
      attempt => updateRecord || attempt.bodyJson === bodyJson,
    );
    const id = earlierAttempts[0]?.id ?? createUuid();

    const {data: record, error} = await createRecord({body: {...body, id}});
    if (!error || !isRefusalError(error)) {
      unconfirmedAttemptsRef.current.push({id, bodyJson});
    }
    if (error) {
      throw error;
    }
    const isEdited = earlierAttempts.some(
      attempt => attempt.bodyJson !== bodyJson,
    );
    const savedRecord = isEdited
      ? await updateRecord({
          id,
          body: {...body, updatedAt: record.updatedAt},
        }).unwrap()
      : record;
    unconfirmedAttemptsRef.current = [];
    return savedRecord;
  };
}
