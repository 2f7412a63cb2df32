import {ListSkeleton, PagedList} from '../../components';

/** A report's rows under `header`. `renderSummary(report)` draws its chart once there are rows. */
export function ReportTable({
  query,
  rows,
  header,
  filters,
  renderSummary,
  ...listProps
}) {
  return (
    <PagedList
      {...listProps}
      query={query}
      items={rows}
      skeleton={<ListSkeleton variant="detail" />}
      isFiltered={filters.isNarrowed}
      onClearFilters={filters.clear}
      header={
        <>
          {header}
          {rows.length > 0 ? renderSummary(query.data) : null}
        </>
      }
    />
  );
}
