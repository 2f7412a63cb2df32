import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {FlatList} from 'react-native-actions-sheet';

import {spacing} from '../../theme';
import {EmptyPlaceholder} from '../EmptyPlaceholder';
import {ListSkeleton} from '../ListSkeleton';
import {PagingFooter} from '../PagingFooter';
import {getQueryItems, hasUsableData, QueryFallback} from '../QueryFallback';
import {SearchField} from '../SearchField';
import {BottomSheet} from './BottomSheet';
import {OptionRow} from './OptionRow';

// A fixed share of the window keeps the search field in place while the results change.
const HEIGHT_RATIO = 0.66;

function EmptyChoices({query, search, emptyTitle, emptyMessage}) {
  const {t} = useTranslation();
  if (!hasUsableData(query)) {
    return (
      <QueryFallback
        plain
        query={query}
        skeleton={
          <View style={styles.padded}>
            <ListSkeleton count={4} />
          </View>
        }
      />
    );
  }
  const texts = search
    ? {title: t('common:states.noSearchResults')}
    : {
        title: emptyTitle ?? t('common:states.noChoices'),
        message: emptyMessage,
      };
  return <EmptyPlaceholder plain icon="search" {...texts} />;
}

/** A searchable, paged choice among the items of `query`. `noneLabel` adds a row that selects null. */
export function ChooserSheet({
  query,
  items,
  search,
  onSearchChange,
  selectedId = null,
  getLabel,
  getDescription,
  renderLeading,
  noneLabel,
  emptyTitle,
  emptyMessage,
  onSelect,
  ...sheetProps
}) {
  const {height} = useWindowDimensions();
  const shownItems = items ?? getQueryItems(query);

  function selectItem(item) {
    sheetProps.onClose();
    onSelect(item);
  }

  return (
    <BottomSheet
      {...sheetProps}
      scroll={false}
      onClosed={() => onSearchChange('')}>
      <View style={[styles.body, {height: height * HEIGHT_RATIO}]}>
        <View style={styles.padded}>
          <SearchField value={search} onChangeText={onSearchChange} />
        </View>
        <FlatList
          data={shownItems}
          keyExtractor={item => String(item.id)}
          keyboardShouldPersistTaps="handled"
          initialNumToRender={15}
          onEndReached={() => query.loadMore?.()}
          renderItem={({item}) => (
            <OptionRow
              label={getLabel(item)}
              description={getDescription?.(item)}
              leading={renderLeading?.(item)}
              isSelected={item.id === selectedId}
              onPress={() => selectItem(item)}
            />
          )}
          ListHeaderComponent={
            noneLabel && !search ? (
              <OptionRow
                label={noneLabel}
                isSelected={selectedId === null}
                onPress={() => selectItem(null)}
              />
            ) : null
          }
          ListEmptyComponent={
            <View>
              <EmptyChoices
                query={query}
                search={search}
                emptyTitle={emptyTitle}
                emptyMessage={emptyMessage}
              />
            </View>
          }
          ListFooterComponent={
            shownItems.length > 0 ? (
              <View style={styles.padded}>
                <PagingFooter query={query} />
              </View>
            ) : null
          }
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  body: {flexShrink: 1},
  padded: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
