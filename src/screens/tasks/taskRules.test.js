import {countOverdueDays, getDueGroup} from './taskRules';

const today = '2027-03-10';

test.each([
  ['2027-03-09', 'overdue'],
  ['2027-03-10', 'today'],
  ['2027-03-17', 'soon'],
  ['2027-03-18', 'later'],
  [null, 'undated'],
])('a task due on %s is in the group %s', (dueDate, expected) => {
  expect(getDueGroup({dueDate}, today)).toBe(expected);
});

test.each([
  ['todo', '2027-03-08', 2],
  ['todo', '2027-03-10', 0],
  ['todo', null, 0],
  ['done', '2027-03-08', 0],
])(
  'a task in %s that is due on %s is %i days overdue',
  (status, dueDate, expected) => {
    expect(countOverdueDays({status, dueDate}, today)).toBe(expected);
  },
);
