import cases from '../../../server/internal/leave/testdata/working_days.json';
import {calculateCharges} from './workingDays';

test.each(cases)(
  '$name',
  ({schedules, holidays, expectedDaysByYear, ...request}) => {
    const charges = calculateCharges(request, {schedules, holidays});

    const actual = Object.fromEntries(
      charges.filter(({days}) => days > 0).map(({year, days}) => [year, days]),
    );

    expect(actual).toEqual(expectedDaysByYear);
  },
);

test('lists only the holidays that fall on a working weekday', () => {
  const saturday = {date: '2027-05-01', name: 'Labour Day'};
  const thursday = {date: '2027-05-06', name: 'Ascension Day'};

  const [charge] = calculateCharges(
    {startDate: '2027-04-30', endDate: '2027-05-07'},
    {schedules: [], holidays: [saturday, thursday]},
  );

  expect(charge.holidays).toEqual([thursday]);
});
