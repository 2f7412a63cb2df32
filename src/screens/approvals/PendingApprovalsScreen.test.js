import {screen} from '@testing-library/react-native';

import {
  buildMember,
  buildPage,
  pressButton,
  renderScreen,
} from '../../../dev/testing';
import {buildApproval} from '../../../dev/testing/approvalBuilders';
import {PendingApprovalsScreen} from './PendingApprovalsScreen';

test('HR cannot choose the requester as the new approver', async () => {
  const approval = buildApproval();
  await renderScreen(PendingApprovalsScreen, {
    role: 'hr',
    handlers: {
      listApprovals: ({query}) =>
        buildPage(query.organizationWide ? [approval] : []),
      listMembers: buildPage([buildMember(approval.requester), buildMember()]),
    },
  });

  await pressButton(/^Reassign/);

  expect(await screen.findByRole('radio', {name: /Ana/})).toBeOnTheScreen();
  expect(screen.queryByRole('radio', {name: /Jonas/})).toBeNull();
});
