import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ListItem, useFormatters} from '../../components';
import {joinDetails} from '../../utils/joinDetails';

const OPENING_KINDS = ['grant', 'carryOver'];

/** One change to a balance. Its figure is the effect on the days left, or on the days taken when `isUncapped`. */
export function LedgerRow({entry, isUncapped}) {
  const {t} = useTranslation('leave');
  const navigation = useNavigation();
  const {formatDate, formatDateRange, formatNumber, getLocalDate} =
    useFormatters();
  const {kind, requestId, entitledChange, usedChange} = entry;

  const formatChange = days =>
    days > 0 ? `+${formatNumber(days)}` : formatNumber(days);
  const importedChanges =
    kind === 'import' &&
    t('history.importedChanges', {
      entitled: formatChange(entitledChange),
      used: formatChange(usedChange),
    });
  const details = requestId
    ? [
        formatDateRange(entry.startDate, entry.endDate, 'short'),
        entry.actorName,
      ]
    : [
        importedChanges,
        entry.actorName,
        !OPENING_KINDS.includes(kind) &&
          formatDate(getLocalDate(entry.createdAt)),
      ];
  const lines = [entry.reason, joinDetails(...details)];

  return (
    <ListItem
      title={t(`history.kinds.${kind}`)}
      subtitle={lines.filter(Boolean).join('\n')}
      value={formatChange(
        isUncapped ? usedChange : entitledChange - usedChange,
      )}
      chevron={false}
      onPress={
        requestId
          ? () => navigation.navigate('LeaveRequestDetail', {requestId})
          : undefined
      }
    />
  );
}
