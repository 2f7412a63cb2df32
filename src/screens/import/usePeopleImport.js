import {useState} from 'react';

import {useAction} from '../../components';
import {useImportMembersMutation} from '../../services/api';
import {useServices} from '../../services/device/ServicesContext';
import {isAmbiguousDate, MAX_FILE_BYTES} from './importRules';

// The server's `too_large` covers both the upload and a workbook's unzipped size.
const toImportError = error =>
  error.code === 'too_large'
    ? {...error, code: 'import_file_too_large'}
    : error;

/**
 * The state of one import. `draft` is `{file, preview, dateOrder, ambiguousDate}` once a file has been
 * checked. `ambiguousDate` is the row error that raised the date question, kept so that the answer can change.
 */
export function usePeopleImport() {
  const {documentPicker} = useServices();
  const [importMembers] = useImportMembersMutation();
  const [draft, setDraft] = useState(null);
  const [error, setError] = useState(null);

  async function loadPreview({file, dateOrder, ambiguousDate}) {
    setError(null);
    const preview = await importMembers({
      dryRun: true,
      dateOrder,
      body: {file},
    }).unwrap();
    setDraft({
      file,
      dateOrder,
      preview,
      ambiguousDate: ambiguousDate ?? preview.errors.find(isAmbiguousDate),
    });
  }

  async function pickAndPreview() {
    const {status, file} = await documentPicker.pickSpreadsheet();
    if (status === 'cancelled') {
      return;
    }
    setDraft(null);
    if (status === 'failed') {
      setError({code: 'import_file_not_opened'});
    } else if (file.size > MAX_FILE_BYTES) {
      setError({code: 'import_file_too_large'});
    } else {
      await loadPreview({file});
    }
  }

  // One action serves every check, so that two answers cannot arrive out of order.
  const [runCheck, isChecking] = useAction(check => check(), {
    onError: failure => setError(toImportError(failure)),
  });
  const refreshPreview = () => runCheck(() => loadPreview(draft));

  async function applyImport({sendInvites}) {
    const {file, dateOrder} = draft;
    try {
      return await importMembers({
        sendInvites,
        dateOrder,
        body: {file},
      }).unwrap();
    } catch (failure) {
      if (failure.code === 'import_has_errors') {
        await refreshPreview();
      }
      throw failure;
    }
  }

  return {
    draft,
    error,
    isChecking,
    chooseFile: () => runCheck(pickAndPreview),
    setDateOrder: dateOrder =>
      runCheck(() => loadPreview({...draft, dateOrder})),
    refreshPreview,
    applyImport,
  };
}
