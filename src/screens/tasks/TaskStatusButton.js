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
import {isArchivedTask, STATUS_ICONS} from './taskRules';
import {useStatusChange} from './useStatusChange';

const ICON_SIZE = 20;

/** A task's status icon. For a member who may change the status, it opens the other statuses. */
export function TaskStatusButton({task}) {
  const {t} = useTranslation('tasks');
  const {getEnumLabel, getEnumOptions} = useEnums();
  const sheet = useSheet();
  const {status, changeStatus} = useStatusChange(task);
  const {icon, color} = STATUS_ICONS[status];
  const statusLabel = getEnumLabel('taskStatus', status);

  if (!task.canChangeStatus || isArchivedTask(task)) {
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
