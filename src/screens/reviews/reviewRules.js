/** HR names the criteria, so one may equal an inherited property such as "constructor". */
export function getScore(scores, criterion) {
  return Number.isInteger(scores[criterion]) ? scores[criterion] : undefined;
}

export function listUnscoredCriteria(criteria, scores) {
  return criteria.filter(
    criterion => getScore(scores, criterion) === undefined,
  );
}

/** Returns undefined when nothing is scored. */
export function getAverageScore(scores) {
  const values = Object.values(scores);
  return values.length > 0
    ? values.reduce((sum, score) => sum + score, 0) / values.length
    : undefined;
}

export function hasContent({scores, comments}) {
  return Object.keys(scores).length > 0 || comments !== '';
}

export function isSubmitted(status) {
  return status === 'submitted' || status === 'shared';
}

/** Moves each self-review to the start of its cycle. The cycles keep their order. */
export function sortSelfReviewsFirst(reviews) {
  const cycleIds = [...new Set(reviews.map(review => review.cycleId))];
  return cycleIds.flatMap(cycleId =>
    ['self', 'manager'].flatMap(kind =>
      reviews.filter(
        review => review.cycleId === cycleId && review.kind === kind,
      ),
    ),
  );
}

/** Returns `{id, self?, manager?}` for each cycle and reviewed person, in the order of `reviews`. */
export function pairReviews(reviews) {
  const pairsById = new Map();
  for (const review of reviews) {
    const id = `${review.cycleId}/${review.memberId}`;
    pairsById.set(id, {...pairsById.get(id), id, [review.kind]: review});
  }
  return [...pairsById.values()];
}

/** Returns the review that represents `pair` in a list: a submitted one if there is any. */
export function getPrimaryReview({self, manager}) {
  return (
    [manager, self].find(review => isSubmitted(review?.status)) ??
    manager ??
    self
  );
}

export function getCompletion(cycle) {
  return {
    done: cycle.selfSubmittedCount + cycle.managerSubmittedCount,
    total: cycle.participantCount + cycle.managerReviewCount,
  };
}

/** Lists what HR can do with `cycle`. The first is the next step. */
export function listCycleActions({status, sharedAt, managerSubmittedCount}) {
  if (status === 'draft') {
    return ['open', 'delete'];
  }
  const shareActions = sharedAt ? [] : ['share'];
  if (status === 'closed') {
    return shareActions;
  }
  return managerSubmittedCount === 0
    ? ['remind', ...shareActions, 'close']
    : [...shareActions, 'close', 'remind'];
}
