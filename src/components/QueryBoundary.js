import {hasUsableData, QueryFallback} from './QueryFallback';

/** Calls `children(data)` when `query` has data, and draws its loading or failure state otherwise. */
export function QueryBoundary({query, skeleton, goneMessage, children}) {
  if (hasUsableData(query)) {
    return children(query.data);
  }
  return (
    <QueryFallback
      query={query}
      skeleton={skeleton}
      goneMessage={goneMessage}
    />
  );
}
