import {Icon} from '../Icon';
import {ListItem} from '../ListItem';

export function OptionRow({label, description, isSelected, ...itemProps}) {
  return (
    <ListItem
      title={label}
      titleLines={0}
      subtitle={description}
      chevron={false}
      trailing={isSelected ? <Icon name="check" color="accent" /> : null}
      touchableProps={{role: 'radio', 'aria-checked': isSelected}}
      {...itemProps}
    />
  );
}
