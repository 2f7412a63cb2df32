import {screen} from '@testing-library/react-native';

import {renderScreen} from '../../../dev/testing';
import {buildDueTask, buildImpact} from '../../../dev/testing/planningBuilders';
import {LeaveImpactPreview} from './LeaveImpactPreview';

beforeEach(() =>
  jest.useFakeTimers({now: new Date('2027-03-10T09:00Z'), advanceTimers: true}),
);
afterEach(() => jest.useRealTimers());

test('the preview names three tasks and counts the rest', async () => {
  const dueTasks = ['A', 'B', 'C', 'D'].map(title => buildDueTask({title}));
  await renderScreen(LeaveImpactPreview, {
    props: {startDate: '2027-03-22', endDate: '2027-03-26'},
    handlers: {previewLeaveImpact: buildImpact({dueTasks, dueTaskCount: 60})},
  });

  expect(screen.getByText(/^60 tasks are due/)).toBeOnTheScreen();
  expect(
    screen.getByText(/C, due Tue, 23 Mar\s+and 57 more$/),
  ).toBeOnTheScreen();
});
