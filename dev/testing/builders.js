let idCount = 0;

/** Returns a new UUID. The sequence is the same in every run. */
export function buildId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function buildPage(items = [], nextCursor = null) {
  return {items, nextCursor};
}

export function buildMember(overrides) {
  return {
    id: buildId(),
    orgId: buildId(),
    userId: buildId(),
    displayName: 'Ana Silva',
    email: 'ana@example.com',
    role: 'employee',
    status: 'active',
    managerId: null,
    managerName: null,
    team: null,
    hireDate: '2024-01-15',
    endDate: null,
    delegateId: null,
    delegateName: null,
    inviteCode: null,
    inviteExpiresAt: null,
    inviteSentAt: null,
    isAnonymized: false,
    updatedAt: '2026-01-05T09:00:00Z',
    ...overrides,
  };
}

/** Builds a response of `getMe`. `member: null` is an account that has not joined an organization. */
export function buildSession({user, member, organization, ...overrides} = {}) {
  const fullMember = buildMember(member);
  const fullOrganization = {
    id: fullMember.orgId,
    name: 'Northwind Studio',
    timeZone: 'UTC',
    currency: 'EUR',
    createdAt: '2024-01-02T09:00:00Z',
    utcOffsets: [{from: '2020-01-01T00:00:00Z', offsetMinutes: 0}],
    ...organization,
  };
  return {
    user: {
      id: fullMember.userId,
      email: fullMember.email,
      displayName: fullMember.displayName,
      language: 'en',
      ...user,
    },
    member: member === null ? null : fullMember,
    organization: member === null ? null : fullOrganization,
    hasDirectReports: false,
    ...overrides,
  };
}
