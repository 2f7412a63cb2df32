import {PerformanceScreen} from './PerformanceScreen';
import {ReviewCycleDetailScreen} from './ReviewCycleDetailScreen';
import {ReviewCycleFormScreen} from './ReviewCycleFormScreen';
import {ReviewDetailScreen} from './ReviewDetailScreen';

export const routes = [
  {name: 'Performance', component: PerformanceScreen, path: 'performance'},
  {
    name: 'ReviewDetail',
    component: ReviewDetailScreen,
    path: 'reviews/:reviewId',
  },
  {
    name: 'ReviewCycleForm',
    component: ReviewCycleFormScreen,
    path: 'review-cycles/new',
  },
  {
    name: 'ReviewCycleDetail',
    component: ReviewCycleDetailScreen,
    path: 'review-cycles/:cycleId',
  },
];
