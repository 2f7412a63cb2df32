import {act} from '@testing-library/react-native';

import {useGetDashboardQuery} from '../services/api';
import {
  buildPage,
  buildSession,
  flushUpdates,
  PENDING,
  renderScreen,
} from '../../dev/testing';
import {buildClaimRequest} from '../../dev/testing/queueRequests';
import {
  useDashboardFilters,
  useImageSource,
  usePagedQuery,
  useQueuedMutation,
  useQueuedRecords,
  useUnsentCount,
} from '.';

/** Renders `useValue` as a screen. `values` holds its result from every render. */
async function renderValues(useValue, options) {
  const values = [];
  function HookScreen() {
    values.push(useValue());
    return null;
  }
  const app = await renderScreen(HookScreen, options);
  return {app, values, getValue: () => values.at(-1)};
}

async function restartApp(app) {
  let restartedApp;
  await act(async () => {
    restartedApp = await app.restart();
  });
  return restartedApp;
}

it('gives the cached Home in the first render, before any response', async () => {
  const expected = {openTaskCount: 3};
  const useDashboard = () => useGetDashboardQuery().data;
  const {app} = await renderValues(useDashboard, {
    handlers: {getDashboard: expected},
  });
  app.server.setHandlers({getMe: PENDING, getDashboard: PENDING});

  const {values} = await renderValues(useDashboard, {
    app: await restartApp(app),
  });

  expect(values[0]).toEqual(expected);
});

describe('usePagedQuery', () => {
  const useComments = () => usePagedQuery('listComments', {id: 'task-1'});
  const listComments = ({query}) =>
    query.cursor === 'second'
      ? buildPage([{id: 'b'}, {id: 'c'}])
      : buildPage([{id: 'a'}, {id: 'b'}], 'second');

  it('is loading until the first page arrives', async () => {
    const {getValue} = await renderValues(useComments, {
      handlers: {listComments: PENDING},
    });

    expect(getValue()).toMatchObject({isLoading: true, items: []});
  });

  it('appends the next page without repeating a row', async () => {
    const {getValue} = await renderValues(useComments, {
      handlers: {listComments},
    });

    await act(async () => getValue().loadMore());

    expect(getValue()).toMatchObject({
      items: [{id: 'a'}, {id: 'b'}, {id: 'c'}],
      hasMore: false,
    });
  });

  it('keeps its rows when a refetch fails', async () => {
    const {getValue} = await renderValues(useComments, {
      handlers: {listComments},
      isOffline: true,
    });

    await act(() => getValue().refetch());

    expect(getValue()).toMatchObject({
      items: [{id: 'a'}, {id: 'b'}],
      error: {code: 'network_error'},
    });
  });
});

describe('useDashboardFilters', () => {
  const FILTERS = {projectId: 'project-1'};

  it('keeps the filters across a restart', async () => {
    const {app, getValue} = await renderValues(useDashboardFilters);
    await act(async () => getValue().setFilters(FILTERS));

    const {values} = await renderValues(useDashboardFilters, {
      app: await restartApp(app),
    });

    expect(values[0].filters).toEqual(FILTERS);
  });

  it('gives another member none of them', async () => {
    const {app, getValue} = await renderValues(useDashboardFilters);
    await act(async () => getValue().setFilters(FILTERS));

    await act(() => app.runtime.session.signOut());
    app.server.setHandlers({getMe: buildSession()});
    await act(() => app.runtime.session.startSession('token-b'));
    await flushUpdates();

    expect(getValue().filters).toEqual({});
  });
});

it('lists a queued record under its kind only', async () => {
  const useQueue = () => ({
    submit: useQueuedMutation(),
    claims: useQueuedRecords('expense'),
    leaveRequests: useQueuedRecords('leaveRequest'),
    unsentCount: useUnsentCount(),
  });
  const {getValue} = await renderValues(useQueue, {isOffline: true});
  const claim = buildClaimRequest();

  await act(() => getValue().submit(claim));

  expect(getValue()).toMatchObject({
    claims: [{recordId: claim.recordId, status: 'queued', isEditable: true}],
    leaveRequests: [],
    unsentCount: 1,
  });
});

describe('useImageSource', () => {
  const RECEIPT_PATH = '/api/v1/expenses/expense-1/receipt?v=1';

  it('gives the downloaded file', async () => {
    const {getValue} = await renderValues(() => useImageSource(RECEIPT_PATH));

    expect(getValue().source.uri).toMatch(/^file:.*receipt-v-1\.jpg$/);
  });

  it('is not loading without a path', async () => {
    const {getValue} = await renderValues(() => useImageSource(null));

    expect(getValue()).toMatchObject({source: undefined, isLoading: false});
  });
});
