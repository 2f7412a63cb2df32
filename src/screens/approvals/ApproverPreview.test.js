import {screen} from '@testing-library/react-native';

import {buildPage, renderScreen} from '../../../dev/testing';
import {ApproverPreview} from './ApproverPreview';

const manager = {approverName: 'Maya Okafor', approverRole: null};
const hr = {approverName: null, approverRole: 'hr'};

function renderExpensePreview(approvers) {
  return renderScreen(ApproverPreview, {
    props: {subjectType: 'expense'},
    handlers: {
      listApprovalRoutes: buildPage([
        {subjectType: 'leave', approvers: [manager]},
        {subjectType: 'expense', approvers},
      ]),
    },
  });
}

test('lists the approvers of its request type in order', async () => {
  await renderExpensePreview([manager, hr]);

  expect(screen.getByText('Goes to Maya Okafor, then HR.')).toBeOnTheScreen();
});

test('names the approver of two consecutive steps once', async () => {
  await renderExpensePreview([hr, hr]);

  expect(screen.getByText('Goes to HR.')).toBeOnTheScreen();
});
