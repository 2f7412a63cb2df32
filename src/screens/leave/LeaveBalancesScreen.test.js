import {screen} from '@testing-library/react-native';

import {
  buildMember,
  buildPage,
  pressButton,
  renderScreen,
} from '../../../dev/testing';
import {buildRequest, leaveHandlers} from '../../../dev/testing/leaveBuilders';
import {LeaveBalancesScreen} from './LeaveBalancesScreen';

const member = buildMember({displayName: 'Aiko Sato'});

function renderBalances(role) {
  return renderScreen(LeaveBalancesScreen, {
    role,
    params: {memberId: member.id},
    handlers: {
      ...leaveHandlers,
      getMember: member,
      listLeaveRequests: buildPage([buildRequest()]),
    },
  });
}

test('lets HR enter leave for the member', async () => {
  const {navigation} = await renderBalances('hr');

  await pressButton('Enter leave');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'LeaveRequestForm',
    params: {memberId: member.id},
  });
});

test("offers the member's manager no way to enter leave", async () => {
  await renderBalances('manager');

  await screen.findByText('Aiko Sato');
  expect(screen.queryByRole('button', {name: 'Enter leave'})).toBeNull();
});
