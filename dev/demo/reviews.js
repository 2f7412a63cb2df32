const CRITERIA = [
  'Quality of work',
  'Collaboration',
  'Ownership',
  'Communication',
];
const SCORE_SETS = [
  [4, 4, 3, 3],
  [5, 4, 4, 3],
  [3, 5, 4, 4],
  [4, 3, 5, 4],
  [4, 5, 3, 5],
];
const COMMENTS = {
  self: [
    'I finished what I committed to and asked for feedback earlier than last time. Next I want to lead a piece of work from start to finish.',
    'The handover notes I wrote saved us a lot of questions. I still take on too much at once and want to plan my weeks better.',
    'Working directly with clients was new for me and went better than I expected. I would like more practice at estimating.',
  ],
  manager: [
    'Reliable and thorough, and colleagues like to ask for your opinion. Raise risks a little sooner, and you are ready to lead a project.',
    'You kept calm through two tight deadlines and helped others meet theirs. Let us agree on one area to go deep in next.',
  ],
};
// The demo logins keep reviews to write in the open cycle.
const LOGIN_KEYS = ['maya', 'priya', 'tomas', 'jonas'];

function buildContent(review, index) {
  const scores =
    SCORE_SETS[(index + review.memberName.length) % SCORE_SETS.length];
  const comments = COMMENTS[review.kind];
  return {
    scores: Object.fromEntries(
      CRITERIA.map((criterion, criterionIndex) => [
        criterion,
        scores[criterionIndex],
      ]),
    ),
    comments: comments[(index + review.memberName.length) % comments.length],
  };
}

async function submitReviews(author, isIncluded = () => true) {
  const reviews = await author.api.list('/reviews', {scope: 'open'});
  await Promise.all(
    reviews.filter(isIncluded).map(async (review, index) => {
      await author.api.put(
        `/reviews/${review.id}`,
        buildContent(review, index),
      );
      await author.api.post(`/reviews/${review.id}/submit`);
    }),
  );
}

async function findReview(author, cycle, subject, kind) {
  const reviews = await author.api.list('/reviews', {
    cycleId: cycle.id,
    memberId: subject.id,
  });
  return reviews.find(review => review.kind === kind);
}

async function loadReviews(demo) {
  const {dates, people} = demo;
  const {priya, tomas, jonas, aiko, liam, noor} = people;
  const createCycle = (name, startOffset, endOffset) =>
    priya.api.post('/review-cycles', {
      name,
      criteria: CRITERIA,
      periodStart: dates.getDate(startOffset),
      periodEnd: dates.getDate(endOffset),
    });
  const runAction = (cycle, action) =>
    priya.api.post(`/review-cycles/${cycle.id}/${action}`);

  const closed = await createCycle('Annual review', -550, -186);
  await runAction(closed, 'open');
  // Noor was hired after this cycle's period.
  await Promise.all(
    Object.values(people).map(person =>
      submitReviews(person, review => review.memberId !== noor.id),
    ),
  );
  await runAction(closed, 'share');
  await runAction(closed, 'close');

  const open = await createCycle('Half-year check-in', -185, -3);
  await runAction(open, 'open');
  const otherKeys = Object.keys(people).filter(
    key => !LOGIN_KEYS.includes(key) && key !== 'noor',
  );
  await Promise.all([
    ...otherKeys.map(key => submitReviews(people[key])),
    submitReviews(tomas, review => review.memberId === liam.id),
  ]);

  const selfDraft = await findReview(jonas, open, jonas, 'self');
  await jonas.api.put(`/reviews/${selfDraft.id}`, {
    scores: {[CRITERIA[0]]: 4, [CRITERIA[1]]: 5},
    comments: 'The new checkout was my biggest piece of work so far.',
  });

  demo.reviewCycles = {
    closed,
    open,
    draft: await createCycle('Next annual review', -2, 180),
  };
  demo.reviews = {
    selfDraft,
    managerDraft: await findReview(tomas, open, aiko, 'manager'),
    unshared: await findReview(tomas, open, liam, 'manager'),
    shared: await findReview(jonas, closed, jonas, 'manager'),
  };
}

module.exports = {load: loadReviews};
