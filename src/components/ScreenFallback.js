import {ListSkeleton} from './ListSkeleton';
import {QueryFallback} from './QueryFallback';
import {ScreenLayout} from './ScreenLayout';

/** Stands in for a screen whose layout needs the record of `query`, while that loads or after it failed. `variant` is that of ListSkeleton. */
export function ScreenFallback({title, query, variant = 'detail'}) {
  return (
    <ScreenLayout title={title}>
      <QueryFallback
        query={query}
        skeleton={<ListSkeleton variant={variant} />}
      />
    </ScreenLayout>
  );
}
