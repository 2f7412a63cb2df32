import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyles, radii, spacing} from '../theme';
import {IconButton} from './IconButton';
import {ListItem} from './ListItem';
import {ListSection} from './ListSection';
import {Text} from './Text';
import {useIsNarrow} from './useIsNarrow';

/** Numbered rows that move with buttons, which screen readers can operate, unlike a drag handle. */
export function ReorderableList({
  title,
  items,
  getKey,
  getTitle,
  getSubtitle,
  onMove,
  onRemove,
  onPressItem,
  minCount = 0,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isStacked = useIsNarrow();

  function renderButtons(name, index) {
    const buttonProps = {size: 18, color: 'textSecondary'};
    return (
      <View style={[styles.buttons, isStacked && styles.stackedButtons]}>
        <IconButton
          {...buttonProps}
          icon="arrow-up"
          label={t('common:labels.moveUp', {name})}
          disabled={index === 0}
          onPress={() => onMove(index, index - 1)}
        />
        <IconButton
          {...buttonProps}
          icon="arrow-down"
          label={t('common:labels.moveDown', {name})}
          disabled={index === items.length - 1}
          onPress={() => onMove(index, index + 1)}
        />
        {onRemove ? (
          <IconButton
            {...buttonProps}
            icon="trash-2"
            label={t('common:labels.remove', {name})}
            disabled={items.length <= minCount}
            onPress={() => onRemove(index)}
          />
        ) : null}
      </View>
    );
  }

  return (
    <ListSection title={title}>
      {items.map((item, index) => (
        <View key={getKey(item, index)} style={!isStacked && styles.inlineRow}>
          <View style={!isStacked && styles.inlineItem}>
            <ListItem
              title={getTitle(item, index)}
              subtitle={getSubtitle?.(item, index)}
              titleLines={0}
              chevron={false}
              onPress={onPressItem && (() => onPressItem(index))}
              leading={
                <View style={styles.position}>
                  <Text variant="captionStrong" color="accent">
                    {index + 1}
                  </Text>
                </View>
              }
            />
          </View>
          {renderButtons(getTitle(item, index), index)}
        </View>
      ))}
    </ListSection>
  );
}

const useStyles = createStyles(({colors}) => ({
  inlineRow: {flexDirection: 'row', alignItems: 'center'},
  inlineItem: {flex: 1},
  buttons: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    paddingRight: spacing.xs,
  },
  stackedButtons: {marginTop: -spacing.md},
  position: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
}));
