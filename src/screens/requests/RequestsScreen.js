import {useTranslation} from 'react-i18next';

import {ScreenLayout, SegmentedControl} from '../../components';
import {useGetApprovalCountQuery} from '../../services/api';
import {useSession} from '../../store';
import {SEGMENTS} from './segments';

const FORM_ROUTE_NAMES = {leave: 'LeaveRequestForm', expenses: 'ExpenseForm'};

export function RequestsScreen({navigation, route}) {
  const {t} = useTranslation('requests');
  const {isManagerOrAbove} = useSession();
  const approvalCount = useGetApprovalCountQuery().data?.count ?? 0;

  const selected =
    SEGMENTS.find(({name}) => name === route.params?.segment) ?? SEGMENTS[0];
  // An employee decides requests too when they have direct reports or stand in for someone.
  const showsApprovals =
    isManagerOrAbove || approvalCount > 0 || selected.name === 'approvals';
  const segments = SEGMENTS.filter(
    ({name}) => name !== 'approvals' || showsApprovals,
  ).map(({name}) => ({
    value: name,
    label: t(`segments.${name}`),
    count: name === 'approvals' ? approvalCount : undefined,
  }));

  const formRouteName = FORM_ROUTE_NAMES[selected.name];
  const createAction = formRouteName && {
    icon: 'plus',
    label: t(`create.${selected.name}`),
    onPress: () => navigation.navigate(formRouteName),
  };

  return (
    <ScreenLayout
      variant="tab"
      title={t('title')}
      actions={[createAction]}
      scroll={false}>
      <selected.component
        header={
          <SegmentedControl
            segments={segments}
            value={selected.name}
            onChange={segment => navigation.setParams({segment})}
          />
        }
      />
    </ScreenLayout>
  );
}
