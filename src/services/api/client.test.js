import {i18n} from '../../i18n';
import {
  buildProblem,
  buildResponse,
  NO_RESPONSE,
  TIMEOUT,
} from '../../../dev/testing/fakeServer';
import {
  startTestRuntime,
  TEST_TOKEN,
} from '../../../dev/testing/startTestRuntime';
import {api} from '.';

jest.useFakeTimers();

afterEach(() => i18n.changeLanguage('en'));

function callEndpoint({store}, endpointName, args) {
  return store.dispatch(api.endpoints[endpointName].initiate(args));
}

describe('requests', () => {
  it('carry the token, the language and the time zone of the device', async () => {
    const app = await startTestRuntime({device: {timeZone: 'Asia/Kolkata'}});
    await i18n.changeLanguage('de');

    await callEndpoint(app, 'getTask', {id: 'task-1'});

    expect(app.server.getRequests('getTask')[0].headers).toMatchObject({
      Authorization: `Bearer ${TEST_TOKEN}`,
      'Accept-Language': 'de',
      'X-Time-Zone': 'Asia/Kolkata',
    });
  });

  it('time out after 15 seconds', async () => {
    const app = await startTestRuntime();

    await callEndpoint(app, 'getTask', {id: 'task-1'});

    expect(app.server.getRequests('getTask')[0].timeout).toBe(15_000);
  });

  it('leave out empty parameters', async () => {
    const app = await startTestRuntime();

    await callEndpoint(app, 'listMembers', {
      search: '',
      team: null,
      role: 'hr',
    });

    expect(app.server.getRequests('listMembers')[0].query).toEqual({
      role: 'hr',
    });
  });

  it('send an empty object for an action without parameters', async () => {
    const app = await startTestRuntime();

    await callEndpoint(app, 'archiveTask', {id: 'task-1'});

    expect(app.server.getRequests('archiveTask')[0].body).toEqual({});
  });

  it("send a file as a part of React Native's FormData", async () => {
    const app = await startTestRuntime();
    const file = {uri: 'file:///a.csv', name: 'a.csv', type: 'text/csv'};

    await callEndpoint(app, 'importMembers', {body: {file}});

    expect(app.server.getRequests('importMembers')[0].body).toEqual({file});
  });
});

describe('responses', () => {
  it('give a CSV file as text', async () => {
    const expected = 'email,displayName\r\n';
    const app = await startTestRuntime({
      handlers: {getImportTemplate: buildResponse(200, expected)},
    });

    const actual = await callEndpoint(app, 'getImportTemplate').unwrap();

    expect(actual).toBe(expected);
  });

  const params = {availableDays: 2};
  it.each([
    ['a problem', buildProblem(422, 'rule', {params}), 422, 'rule', params],
    ['a page of a proxy', buildResponse(413, '<html>'), 413, 'unknown', {}],
    ['a bad gateway', buildResponse(502, '<html>'), 0, 'network_error', {}],
    ["a proxy's 404", buildResponse(404, '<html>'), 0, 'network_error', {}],
    ["a portal's 401", buildResponse(401, '<html>'), 0, 'network_error', {}],
    ['no response', NO_RESPONSE, 0, 'network_error', {}],
    ['a timeout', TIMEOUT, 0, 'timeout', {}],
  ])('give one error shape for %s', async (_, result, status, code, values) => {
    const app = await startTestRuntime({handlers: {getTask: result}});

    const {error} = await callEndpoint(app, 'getTask', {id: 'task-1'});

    expect(error).toEqual({status, code, params: values, errors: []});
  });
});

describe('downloads', () => {
  const request = {
    operation: 'exportOrganization',
    name: 'export.zip',
    type: 'application/zip',
  };

  it('give a local file', async () => {
    const app = await startTestRuntime();

    const {data} = await app.runtime.client.downloadFile(request);

    expect(data).toMatchObject({name: 'export.zip', type: 'application/zip'});
  });

  it('end the session on a 401', async () => {
    const app = await startTestRuntime();
    app.fakes.fileSystem.setDownload('/api/v1/organization/export', {
      status: 401,
    });

    await app.runtime.client.downloadFile(request);

    expect(app.store.getState().session.hasExpired).toBe(true);
  });
});
