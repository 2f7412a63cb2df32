import {useTranslation} from 'react-i18next';

import {Text} from '../../components';
import {useListApprovalRoutesQuery} from '../../services/api';
import {formatApprover} from './formatApprover';

/** Says who would decide the signed-in member's request: "Goes to Maya Okafor, then HR." */
export function ApproverPreview({subjectType}) {
  const {t} = useTranslation('approvals');
  const {data} = useListApprovalRoutesQuery();
  const route = data?.items.find(item => item.subjectType === subjectType);
  if (!route) {
    return null;
  }

  function describeApprover({approverName: name, delegatorName, approverRole}) {
    const role = approverRole && t(`approvers.${approverRole}`);
    return formatApprover({name, delegatorName, role}, t);
  }

  const approvers = route.approvers
    .map(describeApprover)
    // Consecutive steps can have the same approver: "HR, then HR".
    .filter((approver, index, all) => approver !== all[index - 1])
    .reduce((first, next) => t('preview.then', {first, next}));
  // An abbreviation such as "RR. HH." brings its own full stop.
  const text = t('preview.goesTo', {approvers: approvers.replace(/\.$/, '')});

  return (
    <Text variant="secondary" color="textTertiary">
      {text}
    </Text>
  );
}
