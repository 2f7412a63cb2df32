import {screen} from '@testing-library/react-native';

import {buildPage, renderScreen} from '../../../dev/testing';
import {ApproverPreview} from './ApproverPreview';

test('lists the approvers of its request type in order', async () => {
  const manager = {approverName: 'Maya Okafor', approverRole: null};
  const hr = {approverName: null, approverRole: 'hr'};
  await renderScreen(ApproverPreview, {
    props: {subjectType: 'expense'},
    handlers: {
      listApprovalRoutes: buildPage([
        {subjectType: 'leave', approvers: [manager]},
        {subjectType: 'expense', approvers: [manager, hr]},
      ]),
    },
  });

  expect(screen.getByText('Goes to Maya Okafor, then HR.')).toBeOnTheScreen();
});
