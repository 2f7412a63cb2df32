import {screen, waitFor} from '@testing-library/react-native';

import {
  buildId,
  buildMember,
  buildPage,
  buildProblem,
  pressButton,
  pressElement,
  pressSheetButton,
  PREVIOUS_ROUTE_NAME,
  renderScreen,
} from '../../../dev/testing';
import {buildReviewCycle} from '../../../dev/testing/reviewBuilders';
import {ReviewCycleDetailScreen} from './ReviewCycleDetailScreen';

function renderCycle(cycle, handlers) {
  return renderScreen(ReviewCycleDetailScreen, {
    role: 'hr',
    params: {cycleId: cycle.id},
    handlers: {getReviewCycle: cycle, ...handlers},
  });
}

async function confirmAction(title, buttonName) {
  await screen.findByText(title);
  await pressSheetButton(buttonName);
}

test('closing says how many reviews stay unsubmitted', async () => {
  await renderCycle(buildReviewCycle({sharedAt: '2027-03-01T09:00:00Z'}));

  await pressButton('Close cycle');

  expect(
    await screen.findByText(/^3 reviews are not submitted yet/),
  ).toBeOnTheScreen();
});

test('the next step is a reminder while there is no manager review to share', async () => {
  await renderCycle(buildReviewCycle({managerSubmittedCount: 0}));

  expect(screen.getByRole('button', {name: 'Send reminders'})).toBeEnabled();
  expect(screen.queryByRole('button', {name: 'Share results'})).toBeNull();
});

test('a closed cycle can still be shared', async () => {
  await renderCycle(buildReviewCycle({status: 'closed'}));

  expect(screen.getByRole('button', {name: 'Share results'})).toBeEnabled();
});

test('reminders report how many people they reached', async () => {
  await renderCycle(buildReviewCycle(), {remindReviewers: {remindedCount: 2}});
  await pressButton('More actions');
  await pressButton('Send reminders');

  await confirmAction(/^Send reminders for/, 'Send reminders');

  expect(await screen.findByText('2 people reminded')).toBeOnTheScreen();
});

test('deleting a draft leaves the screen', async () => {
  const {server, navigation} = await renderCycle(
    buildReviewCycle({status: 'draft'}),
    {deleteReviewCycle: null},
  );
  server.setHandlers({getReviewCycle: buildProblem(404, 'not_found')});
  await pressButton('More actions');
  await pressButton('Delete draft');

  await confirmAction(/^Delete “/, 'Delete draft');

  await waitFor(() =>
    expect(navigation.getCurrentRoute().name).toBe(PREVIOUS_ROUTE_NAME),
  );
});

test('an open manager review goes to the chosen reviewer', async () => {
  const successor = buildMember({id: buildId(), displayName: 'Elena Rossi'});
  const participant = {
    member: {id: buildId(), displayName: 'Aiko Sato', team: null},
    isDeactivated: false,
    selfReviewId: buildId(),
    selfStatus: 'draft',
    managerReviewId: buildId(),
    managerStatus: 'draft',
    reviewerId: buildId(),
    reviewerName: 'Tomás Keller',
  };
  const {server} = await renderCycle(buildReviewCycle(), {
    listReviewParticipants: buildPage([participant]),
    listMembers: buildPage([successor]),
    reassignReview: null,
  });
  await pressButton(/Aiko Sato/);
  await pressButton('Change reviewer');
  await pressButton(/^New reviewer/);
  await pressElement(await screen.findByRole('radio', {name: /Elena Rossi/}));

  await pressButton('Change reviewer');

  expect(server.getRequests('reassignReview')).toMatchObject([
    {
      params: {id: participant.managerReviewId},
      body: {reviewerId: successor.id},
    },
  ]);
});
