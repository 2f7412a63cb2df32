import {getScore, sortSelfReviewsFirst} from './reviewRules';

test('a criterion named like an inherited property has no score', () => {
  expect(getScore({}, 'constructor')).toBeUndefined();
});

test('a self-review moves to the start of its own cycle', () => {
  const reviews = [
    {id: 1, cycleId: 'spring', kind: 'manager'},
    {id: 2, cycleId: 'spring', kind: 'self'},
    {id: 3, cycleId: 'autumn', kind: 'manager'},
    {id: 4, cycleId: 'autumn', kind: 'self'},
  ];

  const actual = sortSelfReviewsFirst(reviews).map(review => review.id);

  expect(actual).toEqual([2, 1, 4, 3]);
});
