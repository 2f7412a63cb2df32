import {buildId} from './builders';

export function buildExpense(overrides) {
  return {
    id: buildId(),
    memberId: buildId(),
    memberName: 'Jonas Lind',
    memberTeam: null,
    projectId: buildId(),
    projectName: 'Web shop',
    amount: '14.50',
    currency: 'EUR',
    convertedAmount: null,
    convertedCurrency: null,
    date: '2026-03-09',
    category: 'meals',
    description: 'Lunch',
    receiptUrl: null,
    status: 'submitted',
    currentStep: 1,
    reimbursedAt: null,
    approvals: [],
    ...overrides,
  };
}
