import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
  EmptyPlaceholder,
  ListItem,
  ListSection,
  ListSkeleton,
  QueryBoundary,
  Toggle,
  useOfflineReason,
  useOptimisticValue,
} from '../../components';
import {useUpdateAutomationRuleMutation} from '../../services/api';
import {describeRule} from './ruleOutcomes';

function RuleRow({rule, isReadOnly}) {
  const {t} = useTranslation('automations');
  const navigation = useNavigation();
  const [updateRule] = useUpdateAutomationRuleMutation();
  const {id, trigger, action, target} = rule;
  const [isEnabled, setEnabled] = useOptimisticValue(
    rule,
    'enabled',
    enabled =>
      updateRule({id, body: {trigger, action, target, enabled}}).unwrap(),
    {
      successMessage: ({enabled}) =>
        enabled ? t('switchedOn') : t('switchedOff'),
    },
  );
  const sentence = describeRule(rule, t);

  return (
    <ListItem
      title={sentence}
      titleLines={0}
      subtitle={isEnabled ? t(`schedules.${trigger}`) : t('off')}
      onPress={() => navigation.navigate('AutomationRuleForm', {ruleId: id})}
      control={
        <Toggle
          label={sentence}
          value={isEnabled}
          onValueChange={setEnabled}
          disabled={isReadOnly}
        />
      }
    />
  );
}

/** The automation section of the Workflows screen. `query` is that of listAutomationRules. */
export function AutomationRules({query}) {
  const {t} = useTranslation('automations');
  const navigation = useNavigation();
  const offlineReason = useOfflineReason(true);
  const addAction = {
    label: t('add'),
    onPress: () => navigation.navigate('AutomationRuleForm'),
    onlineOnly: true,
  };

  return (
    <QueryBoundary query={query} skeleton={<ListSkeleton count={2} />}>
      {({items}) =>
        items.length === 0 ? (
          <EmptyPlaceholder
            icon="zap"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={addAction}
          />
        ) : (
          <ListSection
            title={t('title')}
            action={addAction}
            footer={offlineReason}>
            {items.map(rule => (
              <RuleRow
                key={rule.id}
                rule={rule}
                isReadOnly={offlineReason !== null}
              />
            ))}
          </ListSection>
        )
      }
    </QueryBoundary>
  );
}
