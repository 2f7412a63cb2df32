import {ListItem} from '../ListItem';
import {BottomSheet} from './BottomSheet';
import {useCloseThenRun} from './useCloseThenRun';

/** An action's `onPress` runs after the sheet is gone, so it may open another sheet or a system picker. */
export function ActionMenuSheet({actions, ...sheetProps}) {
  const {closeThenRun, handleClosed} = useCloseThenRun(sheetProps.onClose);
  return (
    <BottomSheet {...sheetProps} padded={false} onClosed={handleClosed}>
      {actions
        .filter(Boolean)
        .map(({label, description, onPress, ...itemProps}) => (
          <ListItem
            key={label}
            title={label}
            subtitle={description}
            chevron={false}
            onPress={() => closeThenRun(onPress)}
            {...itemProps}
          />
        ))}
    </BottomSheet>
  );
}
