import {ExpenseDetailScreen} from './ExpenseDetailScreen';
import {ExpenseFormScreen} from './ExpenseFormScreen';
import {OwedExpensesScreen} from './OwedExpensesScreen';
import {ReceiptScreen} from './ReceiptScreen';
import {ReimbursementsScreen} from './ReimbursementsScreen';

export const routes = [
  {name: 'ExpenseForm', component: ExpenseFormScreen, path: 'expenses/new'},
  {
    name: 'ExpenseDetail',
    component: ExpenseDetailScreen,
    path: 'expenses/:expenseId',
  },
  {
    name: 'Receipt',
    component: ReceiptScreen,
    path: 'expenses/:expenseId/receipt',
  },
  {
    name: 'Reimbursements',
    component: ReimbursementsScreen,
    path: 'reimbursements',
  },
  {
    name: 'OwedExpenses',
    component: OwedExpensesScreen,
    path: 'reimbursements/:memberId',
  },
];
