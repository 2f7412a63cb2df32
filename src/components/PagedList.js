import {FlashList} from '@shopify/flash-list';
import {Fragment, useContext} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {EmptyPlaceholder} from './EmptyPlaceholder';
import {Grid} from './Grid';
import {GroupedRow} from './GroupedRow';
import {buildListCells} from './listCells';
import {ListSkeleton} from './ListSkeleton';
import {NoMatchesPlaceholder} from './NoMatchesPlaceholder';
import {PagingFooter} from './PagingFooter';
import {getQueryItems, hasUsableData, QueryFallback} from './QueryFallback';
import {BottomInsetContext} from './ScreenFooter';
import {SectionHeader} from './SectionHeader';
import {Stack} from './Stack';
import {useRefreshControl} from './useRefreshControl';

const getItemId = item => item.id;
const getCellKey = cell => cell.key;
const getCellType = cell => cell.type;

// FlashList's default keeps the first visible row in place, which would hide a row added at the top.
const VISIBLE_POSITION_OPTIONS = {disabled: true};

function ListCell({cell, renderItem, getKey}) {
  if (cell.type === 'header') {
    return (
      <View style={styles.sectionHeader}>
        <SectionHeader {...cell.header} />
      </View>
    );
  }
  // The key stops a recycled cell from carrying one item's state over to another.
  const content = cell.items.map(item => (
    <Fragment key={getKey(item)}>{renderItem(item)}</Fragment>
  ));
  if (cell.type === 'pair') {
    return (
      <View style={!cell.isLast && styles.pair}>
        <Grid>{content}</Grid>
      </View>
    );
  }
  return (
    <GroupedRow isFirst={cell.isFirst} isLast={cell.isLast}>
      {content}
    </GroupedRow>
  );
}

function EmptyList({
  query,
  layout,
  skeleton,
  empty,
  isFiltered,
  onClearFilters,
}) {
  if (!hasUsableData(query)) {
    return (
      <QueryFallback
        query={query}
        skeleton={skeleton ?? <ListSkeleton variant={layout} />}
      />
    );
  }
  if (isFiltered) {
    return <NoMatchesPlaceholder onClear={onClearFilters} />;
  }
  return empty ? <EmptyPlaceholder {...empty} /> : null;
}

/**
 * A virtualized list of `query` with paging, pull to refresh and every empty or failed state.
 * Consecutive items for which `getSection` returns the same title share a container.
 */
export function PagedList({
  query,
  items,
  renderItem,
  getKey = getItemId,
  getSection,
  layout = 'rows',
  header,
  footer,
  testID,
  ...emptyProps
}) {
  const bottomInset = useContext(BottomInsetContext);
  const refreshControl = useRefreshControl(query);
  const cells = buildListCells({
    items: items ?? getQueryItems(query),
    layout,
    getSection,
    getKey,
  });

  return (
    <FlashList
      testID={testID}
      data={cells}
      keyExtractor={getCellKey}
      getItemType={getCellType}
      renderItem={({item: cell}) => (
        <View style={cell.followsGroup && styles.spaced}>
          <ListCell cell={cell} renderItem={renderItem} getKey={getKey} />
        </View>
      )}
      ListHeaderComponent={
        header ? <Stack style={styles.header}>{header}</Stack> : null
      }
      ListEmptyComponent={
        <View>
          <EmptyList query={query} layout={layout} {...emptyProps} />
        </View>
      }
      ListFooterComponent={
        <>
          {cells.length > 0 ? <PagingFooter query={query} /> : null}
          {footer ? <Stack style={styles.spaced}>{footer}</Stack> : null}
        </>
      }
      onEndReached={() => query.loadMore?.()}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        padding: spacing.lg,
        paddingBottom: spacing.xl + bottomInset,
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: spacing.lg},
  sectionHeader: {paddingBottom: spacing.sm},
  spaced: {paddingTop: spacing.lg},
  pair: {paddingBottom: spacing.md},
});
