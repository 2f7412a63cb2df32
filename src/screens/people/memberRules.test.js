import {buildMember} from '../../../dev/testing';
import {
  canAdministerMember,
  canReadRecordsOf,
  getInviteState,
  listAssignableRoles,
} from './memberRules';

const ownMember = {id: 'ownMember'};
const SESSIONS = {
  employee: {member: ownMember, isHr: false, isOwner: false},
  hr: {member: ownMember, isHr: true, isOwner: false},
  owner: {member: ownMember, isHr: true, isOwner: true},
};

test.each([
  ['employee', {role: 'employee'}, false],
  ['hr', {role: 'hr'}, true],
  ['hr', {role: 'owner'}, false],
  ['owner', {role: 'owner'}, true],
  ['owner', {isAnonymized: true}, false],
])('%s administers %j: %s', (role, fields, expected) => {
  expect(canAdministerMember(SESSIONS[role], buildMember(fields))).toBe(
    expected,
  );
});

test.each([
  ['employee', {id: ownMember.id}, true],
  ['employee', {managerId: ownMember.id}, true],
  ['employee', {}, false],
  ['hr', {}, true],
])('%s reads the records of %j: %s', (role, fields, expected) => {
  expect(canReadRecordsOf(SESSIONS[role], buildMember(fields))).toBe(expected);
});

test('HR cannot assign the owner role', () => {
  expect(listAssignableRoles(SESSIONS.hr)).toEqual([
    'employee',
    'manager',
    'hr',
  ]);
});

test.each([
  [null, null, 'unsent'],
  ['K7M2QX9P', '2027-03-10T09:00:00Z', 'expired'],
  ['K7M2QX9P', '2027-03-10T09:00:01Z', 'valid'],
])(
  'code %s that expires at %s is %s',
  (inviteCode, inviteExpiresAt, expected) => {
    const actual = getInviteState(
      {inviteCode, inviteExpiresAt},
      Date.parse('2027-03-10T09:00:00Z'),
    );

    expect(actual).toBe(expected);
  },
);
