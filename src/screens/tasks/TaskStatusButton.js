import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  ActionMenuSheet,
  Icon,
  IconButton,
  useEnums,
  useSheet,
} from '../../components';
import {MIN_TOUCH_SIZE} from '../../theme';
import {canChangeStatus} from './taskRules';
import {useTaskStatus} from './useTaskStatus';

const ICON_SIZE = 20;

const STATUS_ICONS = {
  todo: {icon: 'circle', color: 'textTertiary'},
  inProgress: {icon: 'play-circle', color: 'info'},
  review: {icon: 'eye', color: 'purple'},
  done: {icon: 'check-circle', color: 'success'},
};

/** A task's status icon. For a member who may change the status, it opens the other statuses. */
export function TaskStatusButton({task}) {
  const {t} = useTranslation('tasks');
  const {getEnumLabel, getEnumOptions} = useEnums();
  const sheet = useSheet();
  const [status, changeStatus] = useTaskStatus(task);
  const {icon, color} = STATUS_ICONS[status];
  const statusLabel = getEnumLabel('taskStatus', status);

  if (!canChangeStatus(task)) {
    return (
      <View accessible role="img" aria-label={statusLabel} style={styles.icon}>
        <Icon name={icon} size={ICON_SIZE} color={color} />
      </View>
    );
  }
  const actions = getEnumOptions('taskStatus')
    .filter(({value}) => value !== status)
    .map(({value, label}) => ({
      icon: STATUS_ICONS[value].icon,
      iconColor: STATUS_ICONS[value].color,
      label,
      onPress: () => changeStatus(value),
    }));

  return (
    <>
      <IconButton
        icon={icon}
        size={ICON_SIZE}
        color={color}
        label={t('changeStatus', {title: task.title, status: statusLabel})}
        onlineOnly
        onPress={sheet.open}
      />
      <ActionMenuSheet
        {...sheet.props}
        title={t('moveTo', {title: task.title})}
        actions={actions}
      />
    </>
  );
}

const styles = StyleSheet.create({
  icon: {width: MIN_TOUCH_SIZE, alignItems: 'center'},
});
