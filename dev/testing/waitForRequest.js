import {waitFor} from '@testing-library/react-native';

/** Waits until the fake server has exactly one request for `operationId`, and returns it. */
export async function waitForRequest(server, operationId) {
  await waitFor(() => expect(server.getRequests(operationId)).toHaveLength(1));
  return server.getRequests(operationId)[0];
}
