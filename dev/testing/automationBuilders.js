import {buildId} from './builders';

/** Builds the rule "When a task is overdue, notify its assignee". */
export function buildRule(overrides) {
  return {
    id: buildId(),
    trigger: 'taskOverdue',
    action: 'notify',
    target: 'member',
    targetName: null,
    enabled: true,
    ...overrides,
  };
}
