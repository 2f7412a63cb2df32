import {selectQueueItems} from '../../src/store/queue/queueSlice';
import {startTestRuntime} from './startTestRuntime';

function echoRecord({params, body}) {
  return {id: params.id ?? body.id};
}

export const ACCEPTING_HANDLERS = {
  createExpense: echoRecord,
  createLeaveRequest: echoRecord,
  createTimeEntry: echoRecord,
  deleteTimeEntry: null,
  stopTimer: echoRecord,
  uploadReceipt: echoRecord,
};

/** Starts a signed-in runtime whose server accepts every queueable operation unless `handlers` says otherwise. */
export function startQueueApp(handlers) {
  return startTestRuntime({handlers: {...ACCEPTING_HANDLERS, ...handlers}});
}

export function listQueueItems({store}) {
  return selectQueueItems(store.getState());
}

export function listStatuses(app) {
  return listQueueItems(app).map(item => item.status);
}

export function listSentOperations({server}) {
  return server
    .getRequests()
    .map(request => request.operationId)
    .filter(operationId => operationId in ACCEPTING_HANDLERS);
}

export function listKeptReceipts({fakes}) {
  return fakes.fileSystem
    .listPaths()
    .filter(path => path.startsWith(fakes.fileSystem.DocumentDirectoryPath));
}
