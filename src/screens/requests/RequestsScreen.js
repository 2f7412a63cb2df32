import {useTranslation} from 'react-i18next';

import {ScreenLayout, SegmentedControl} from '../../components';
import {useGetApprovalCountQuery} from '../../services/api';
import {useSession} from '../../store';
import {ApprovalInbox} from '../approvals/ApprovalInbox';
import {ExpenseList} from '../expenses/ExpenseList';
import {LeaveOverview} from '../leave/LeaveOverview';

const SEGMENTS = [
  {name: 'leave', List: LeaveOverview, formRouteName: 'LeaveRequestForm'},
  {name: 'expenses', List: ExpenseList, formRouteName: 'ExpenseForm'},
  {name: 'approvals', List: ApprovalInbox},
];

export function RequestsScreen({navigation, route}) {
  const {t} = useTranslation('requests');
  const {isManagerOrAbove} = useSession();
  const approvalCount = useGetApprovalCountQuery().data?.count ?? 0;
  const {
    name: segmentName,
    List,
    formRouteName,
  } = SEGMENTS.find(({name}) => name === route.params?.segment) ?? SEGMENTS[0];

  // An employee decides requests too, as a member's manager or as a delegate.
  const showsApprovals =
    isManagerOrAbove || approvalCount > 0 || segmentName === 'approvals';
  const segments = [
    {value: 'leave', label: t('segments.leave')},
    {value: 'expenses', label: t('segments.expenses')},
    showsApprovals && {
      value: 'approvals',
      label: t('segments.approvals'),
      count: approvalCount,
    },
  ];
  const createAction = formRouteName && {
    icon: 'plus',
    label: t(`create.${segmentName}`),
    onPress: () => navigation.navigate(formRouteName),
  };

  return (
    <ScreenLayout
      variant="tab"
      title={t('title')}
      actions={[createAction]}
      scroll={false}
      tabs={
        <SegmentedControl
          segments={segments}
          value={segmentName}
          onChange={segment => navigation.setParams({segment})}
        />
      }>
      <List />
    </ScreenLayout>
  );
}
