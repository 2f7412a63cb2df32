export {buildId, buildMember, buildPage, buildSession} from './builders';
export {
  buildProblem,
  buildResponse,
  createFakeServer,
  NO_RESPONSE,
  PENDING,
  TIMEOUT,
} from './fakeServer';
export {advanceTime, changeAppState} from './fakeTime';
export {
  confirmPicker,
  fillField,
  pressButton,
  pressElement,
  pressSheetButton,
  waitForSheetsToClose,
} from './interactions';
export {flushUpdates, renderScreen} from './renderScreen';
export {startTestRuntime, TEST_TOKEN} from './startTestRuntime';
export {PREVIOUS_ROUTE_NAME} from './TestNavigator';
export {waitForRequest} from './waitForRequest';
