import {advanceTime} from '../../../dev/testing/fakeTime';
import {startTestRuntime} from '../../../dev/testing/startTestRuntime';
import {selectToday} from './clockSlice';
import {convertToInstant, convertToLocal} from './utcOffsets';

const BERLIN = [
  {from: '2026-10-25T01:00:00Z', offsetMinutes: 60},
  {from: '2027-03-28T01:00:00Z', offsetMinutes: 120},
  {from: '2027-10-31T01:00:00Z', offsetMinutes: 60},
];
const KOLKATA = [{from: '2024-01-01T00:00:00Z', offsetMinutes: 330}];

it.each([
  [KOLKATA, '2027-03-07T19:00:00Z', {date: '2027-03-08', time: '00:30'}],
  [BERLIN, '2027-03-28T00:59:00Z', {date: '2027-03-28', time: '01:59'}],
  [BERLIN, '2027-03-28T01:00:00Z', {date: '2027-03-28', time: '03:00'}],
  [BERLIN, '2020-01-01T12:00:00Z', {date: '2020-01-01', time: '13:00'}],
])('converts an instant to local time (%#)', (periods, instant, expected) => {
  expect(convertToLocal(periods, instant)).toEqual(expected);
});

it.each([
  ['before a change', '2027-03-28', '01:00', '2027-03-28T00:00:00.000Z'],
  ['after a change', '2027-03-28', '04:00', '2027-03-28T02:00:00.000Z'],
  ['that is skipped', '2027-03-28', '02:30', '2027-03-28T01:30:00.000Z'],
  ['that occurs twice', '2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
])('converts a local time %s', (_, date, time, expected) => {
  expect(convertToInstant(BERLIN, date, time)).toBe(expected);
});

it("advances today at the organization's midnight while offline", async () => {
  jest.useFakeTimers({now: new Date('2027-03-07T18:29:30Z')});
  const app = await startTestRuntime({
    session: {organization: {utcOffsets: KOLKATA}},
  });
  app.setOffline();
  expect(selectToday(app.store.getState())).toBe('2027-03-07');

  await advanceTime(30_000);

  expect(selectToday(app.store.getState())).toBe('2027-03-08');
});
