import {act, screen} from '@testing-library/react-native';

import {
  RETRY_DELAY_MS,
  SAVE_DELAY_MS,
} from '../../store/reviewDrafts/createDraftSender';
import {
  advanceTime,
  buildPage,
  buildProblem,
  fillField,
  pressButton,
  renderScreen,
} from '../../../dev/testing';
import {
  buildReview,
  buildSelfReview,
} from '../../../dev/testing/reviewBuilders';
import {ReviewDetailScreen} from './ReviewDetailScreen';

const SAVED_AT = '2027-03-02T09:00:00Z';
const SERVER_ERROR = buildProblem(500, 'internal_error');
const COMPLETE_SCORES = {Quality: 4, Teamwork: 5};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderReview(review = buildReview(), handlers = {}) {
  const app = await renderScreen(ReviewDetailScreen, {
    params: {reviewId: review.id},
    handlers: {
      getReview: review,
      updateReview: ({body}) => ({...review, ...body, updatedAt: SAVED_AT}),
      ...handlers,
    },
  });
  await advanceTime(0);
  return app;
}

const typeComments = text => fillField('Comments (optional)', text);
const listSavedBodies = server =>
  server.getRequests('updateReview').map(({body}) => body);

test('quick edits are saved as one request', async () => {
  const {server} = await renderReview();
  await typeComments('Good');
  await typeComments('Good work');

  await advanceTime(SAVE_DELAY_MS);

  expect(listSavedBodies(server)).toMatchObject([{comments: 'Good work'}]);
});

test('a saved edit is confirmed', async () => {
  await renderReview();
  await typeComments('Good work');

  await advanceTime(SAVE_DELAY_MS);

  expect(screen.getByText('Draft saved')).toBeOnTheScreen();
});

test('an edit during a save waits for it and builds on its version', async () => {
  const review = buildReview();
  let finishSave;
  const {server} = await renderReview(review, {
    updateReview: () => new Promise(resolve => (finishSave = resolve)),
  });
  await typeComments('First');
  await advanceTime(SAVE_DELAY_MS);
  await typeComments('Second');
  await advanceTime(SAVE_DELAY_MS);
  expect(listSavedBodies(server)).toHaveLength(1);

  finishSave({...review, comments: 'First', updatedAt: SAVED_AT});
  await advanceTime(0);

  expect(listSavedBodies(server)[1]).toMatchObject({
    comments: 'Second',
    updatedAt: SAVED_AT,
  });
  expect(screen.getByDisplayValue('Second')).toBeOnTheScreen();
});

test('a stale save is repeated on the latest version', async () => {
  const review = buildReview();
  const {server} = await renderReview(review);
  server.setHandlers({
    getReview: {...review, updatedAt: SAVED_AT},
    updateReview: ({body}) =>
      body.updatedAt === SAVED_AT
        ? {...review, ...body}
        : buildProblem(409, 'stale_record'),
  });
  await typeComments('Good work');

  await advanceTime(SAVE_DELAY_MS);

  expect(screen.getByText('Draft saved')).toBeOnTheScreen();
});

test('a failed save is shown', async () => {
  await renderReview(buildReview(), {updateReview: SERVER_ERROR});
  await typeComments('Good work');

  await advanceTime(SAVE_DELAY_MS);

  expect(screen.getByText(/^Not saved yet/)).toBeOnTheScreen();
});

test('a failed retry gives its cause', async () => {
  await renderReview(buildReview(), {updateReview: SERVER_ERROR});
  await typeComments('Good work');
  await advanceTime(SAVE_DELAY_MS);

  await pressButton('Retry');

  expect(screen.getByText(/went wrong on the server/)).toBeOnTheScreen();
});

test('a failed save is retried', async () => {
  const {server} = await renderReview(buildReview(), {
    updateReview: SERVER_ERROR,
  });
  await typeComments('Good work');
  await advanceTime(SAVE_DELAY_MS);

  await advanceTime(RETRY_DELAY_MS);

  expect(listSavedBodies(server)).toHaveLength(2);
});

test('an edit is saved after the screen was left', async () => {
  const {server, navigation} = await renderReview();
  await typeComments('Good work');

  act(() => navigation.goBack());
  await advanceTime(SAVE_DELAY_MS);

  expect(listSavedBodies(server)).toMatchObject([{comments: 'Good work'}]);
});

test('text that a closed cycle refused stays readable and is not sent again', async () => {
  const review = buildReview();
  const {server} = await renderReview(review, {
    updateReview: buildProblem(422, 'cycle_closed'),
  });
  await typeComments('Too late');
  server.setHandlers({
    getReview: {...review, cycleStatus: 'closed', canEdit: false},
  });

  act(() => server.emitEvent({subjectType: 'review', subjectId: review.id}));
  await advanceTime(2 * RETRY_DELAY_MS);

  expect(screen.getByText('Too late')).toBeOnTheScreen();
  expect(listSavedBodies(server)).toHaveLength(1);
});

test('submitting marks each criterion without a score', async () => {
  await renderReview(buildReview({scores: {Quality: 4}}));

  await pressButton('Submit review');

  expect(screen.getAllByText('Choose a score.')).toHaveLength(1);
});

test('a review with a missing score gets no confirmation', async () => {
  await renderReview(buildReview({scores: {Quality: 4}}));

  await pressButton('Submit review');

  expect(screen.queryByTestId('sheet')).toBeNull();
});

test('a complete review is submitted after a confirmation', async () => {
  const review = buildReview({scores: COMPLETE_SCORES});
  const {server} = await renderReview(review, {submitReview: review});
  await pressButton('Submit review');

  await pressButton('Submit');

  expect(server.getRequests('submitReview')).toMatchObject([
    {params: {id: review.id}},
  ]);
});

test('a review is not submitted while its last edit cannot be saved', async () => {
  const {server} = await renderReview(buildReview({scores: COMPLETE_SCORES}), {
    updateReview: SERVER_ERROR,
  });
  await typeComments('Good work');
  await pressButton('Submit review');

  await pressButton('Submit');

  expect(listSavedBodies(server)).not.toHaveLength(0);
  expect(server.getRequests('submitReview')).toHaveLength(0);
});

test('the reviewer sees the submitted self-review while writing', async () => {
  const review = buildReview();

  await renderReview(review, {
    listReviews: buildPage([review, buildSelfReview(review)]),
  });

  expect(screen.getByText('Their own score: 3')).toBeOnTheScreen();
  expect(screen.getByText('I learned a lot.')).toBeOnTheScreen();
});

test('a shared result shows both scores side by side', async () => {
  const review = buildReview({
    scores: COMPLETE_SCORES,
    status: 'shared',
    canEdit: false,
  });

  await renderReview(review, {
    listReviews: buildPage([review, buildSelfReview(review)]),
  });

  expect(screen.getByLabelText('Quality: Self 3, Manager 4')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Average: Self 3.5, Manager 4.5'),
  ).toBeOnTheScreen();
});
