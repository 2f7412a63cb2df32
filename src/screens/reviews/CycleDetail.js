import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
  ActionMenuSheet,
  Button,
  ScreenLayout,
  useSearchToggle,
  useSheet,
} from '../../components';
import {DraftCycleSummary} from './DraftCycleSummary';
import {ParticipantList} from './ParticipantList';
import {listCycleActions} from './reviewRules';

const ACTION_ICONS = {
  open: 'play',
  remind: 'bell',
  share: 'eye',
  close: 'lock',
  delete: 'trash-2',
};

/** The cycle of `query`, with its next action as the main button and every action in a menu. */
export function CycleDetail({query, onAction}) {
  const {t} = useTranslation('reviews');
  const navigation = useNavigation();
  const menuSheet = useSheet();
  const searchToggle = useSearchToggle(t('participants.search'));
  const cycle = query.data;
  const isDraft = cycle.status === 'draft';
  const actions = listCycleActions(cycle);
  // A search needs the room above the keyboard for its results.
  const showsMainAction = actions.length > 0 && !searchToggle.field;
  const openForm = () =>
    navigation.navigate('ReviewCycleForm', {cycleId: cycle.id});
  const getActionProps = action => ({
    label: t(`cycleActions.${action}.label`),
    onlineOnly: true,
    onPress: () => onAction(action),
  });

  return (
    <ScreenLayout
      title={t('cycle.title')}
      scroll={isDraft}
      query={query}
      actions={[
        !isDraft && searchToggle.action,
        actions.length > 1 && {
          icon: 'more-horizontal',
          label: t('common:actions.more'),
          onPress: menuSheet.open,
        },
      ]}
      footer={
        showsMainAction ? <Button {...getActionProps(actions[0])} /> : null
      }>
      {isDraft ? (
        <DraftCycleSummary cycle={cycle} onEdit={openForm} />
      ) : (
        <ParticipantList
          cycle={cycle}
          refetchCycle={query.refetch}
          searchToggle={searchToggle}
        />
      )}
      <ActionMenuSheet
        {...menuSheet.props}
        title={cycle.name}
        actions={[
          isDraft && {
            icon: 'edit-2',
            label: t('cycleForm.editTitle'),
            onlineOnly: true,
            onPress: openForm,
          },
          ...actions.map(action => ({
            ...getActionProps(action),
            icon: ACTION_ICONS[action],
            destructive: action === 'delete',
          })),
        ]}
      />
    </ScreenLayout>
  );
}
