/**
 * Names who decides a step: the member `name`, any holder of `role`, or either of them.
 * `delegatorName` is set when the member decides as a delegate. All three are display texts.
 */
export function formatApprover({name, delegatorName, role}, t) {
  const memberText = delegatorName
    ? t('approvals:approvers.delegate', {name, delegatorName})
    : name;
  return memberText && role
    ? t('approvals:approvers.either', {name: memberText, role})
    : (memberText ?? role);
}
