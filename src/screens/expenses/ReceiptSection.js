import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {
  ActionMenuSheet,
  IconButton,
  InlineAlert,
  ListItem,
  ListSection,
  useSheet,
} from '../../components';
import {useServices} from '../../services/device/ServicesContext';
import {useTheme} from '../../theme';
import {ReceiptThumbnail} from './ReceiptThumbnail';

const SOURCE_ICONS = {camera: 'camera', library: 'image'};

function PickerError({errorCode}) {
  const {t} = useTranslation('expenses');
  const {openSettings} = useServices();
  const isDenied =
    errorCode === 'cameraDenied' || errorCode === 'libraryDenied';
  return (
    <InlineAlert
      tone={isDenied ? 'warning' : 'danger'}
      message={t(`receipt.pickerErrors.${errorCode}`)}
      action={
        isDenied && {label: t('receipt.openSettings'), onPress: openSettings}
      }
    />
  );
}

/**
 * The receipt of claim `expenseId`, or the ways to add one. `picker` comes from useReceiptPicker,
 * and without it the section is read-only. `subtitle` replaces the hint in the receipt's row.
 */
export function ReceiptSection({
  title,
  expenseId,
  receipt,
  picker,
  onRemove,
  subtitle,
}) {
  const {t} = useTranslation('expenses');
  const {colors} = useTheme();
  const navigation = useNavigation();
  const menu = useSheet();
  const spinner = (
    <ActivityIndicator
      color={colors.accent}
      accessibilityLabel={t('receipt.preparing')}
    />
  );
  const pickActions = Object.entries(SOURCE_ICONS).map(([source, icon]) => ({
    source,
    icon,
    label: t(`receipt.sources.${source}`),
    onPress: () => picker.pickReceipt(source),
  }));

  function renderChangeControl() {
    return picker.busySource ? (
      spinner
    ) : (
      <IconButton
        icon="more-horizontal"
        label={t('receipt.change')}
        onPress={menu.open}
      />
    );
  }

  function renderRows() {
    if (receipt) {
      return (
        <ListItem
          leading={<ReceiptThumbnail receipt={receipt} />}
          title={t('receipt.view')}
          subtitle={subtitle ?? t('receipt.viewHint')}
          control={picker && renderChangeControl()}
          onPress={() =>
            navigation.navigate('Receipt', {expenseId, file: receipt.file})
          }
        />
      );
    }
    if (!picker) {
      return <ListItem icon="slash" title={t('receipt.none')} />;
    }
    return pickActions.map(({source, icon, label, onPress}) => (
      <ListItem
        key={source}
        icon={icon}
        iconColor="accent"
        title={label}
        trailing={picker.busySource === source ? spinner : null}
        onPress={onPress}
      />
    ));
  }

  return (
    <>
      {/* Below the rows, the error could lie outside the viewport. */}
      {picker?.errorCode ? <PickerError errorCode={picker.errorCode} /> : null}
      <ListSection title={title}>{renderRows()}</ListSection>
      <ActionMenuSheet
        {...menu.props}
        title={t('receipt.change')}
        actions={[
          ...pickActions,
          {
            icon: 'trash-2',
            label: t('receipt.remove'),
            destructive: true,
            onPress: onRemove,
          },
        ]}
      />
    </>
  );
}
