import {QueryFallback} from './QueryFallback';
import {ScreenLayout} from './ScreenLayout';

/** Stands in for a screen whose layout needs the record of `query`, while that loads or after it failed. */
export function ScreenFallback({title, query}) {
  return (
    <ScreenLayout title={title}>
      <QueryFallback query={query} />
    </ScreenLayout>
  );
}
