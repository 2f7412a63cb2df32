import {requestSegments as approvalSegments} from '../approvals/routes';
import {requestSegments as expenseSegments} from '../expenses/routes';
import {requestSegments as leaveSegments} from '../leave/routes';

// A segment is `{name, component}`, and its component draws `header` above its own list.
export const SEGMENTS = [
  ...leaveSegments,
  ...expenseSegments,
  ...approvalSegments,
];
