import {generatedApi} from './generated/endpoints';
import {operations} from './generated/operations';
import {buildRequest} from './requests';

const PAGED_SUFFIX = 'Pages';

export function getPagedEndpointName(operationId) {
  return operationId + PAGED_SUFFIX;
}

/** Returns the operation behind a generated or paged endpoint, if there is one. */
export function findOperation(endpointName) {
  return (
    operations[endpointName] ??
    operations[endpointName.slice(0, -PAGED_SUFFIX.length)]
  );
}

/** Every tag of JSON data. A file is downloaded on request, never by a general refetch. */
export const ALL_TAGS = [
  ...new Set(
    Object.values(operations)
      .filter(({responseType}) => responseType === 'json')
      .flatMap(({tags}) => tags),
  ),
];

function definePagedEndpoint(build, operationId) {
  return build.infiniteQuery({
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: page => page.nextCursor || undefined,
    },
    query: ({queryArg, pageParam}) =>
      buildRequest(operationId, {...queryArg, cursor: pageParam}),
    providesTags: operations[operationId].tags,
  });
}

export const api = generatedApi.injectEndpoints({
  endpoints: build => ({
    ...Object.fromEntries(
      Object.keys(operations)
        .filter(operationId => operations[operationId].isPaged)
        .map(operationId => [
          getPagedEndpointName(operationId),
          definePagedEndpoint(build, operationId),
        ]),
    ),
    loadImageSource: build.query({
      queryFn: ({path}, {extra}) => extra.client.loadImageSource(path),
    }),
  }),
});
