export const ASSIGN_CHECKLIST = 'assignChecklist';

/** What each trigger can do. An outcome is the recipient of a notification, or ASSIGN_CHECKLIST. */
export const OUTCOMES_BY_TRIGGER = {
  taskOverdue: ['member', 'manager', 'projectOwner', 'hr'],
  timesheetMissing: ['member', 'manager', 'hr'],
  leaveApproved: ['manager', 'projectOwner', 'hr'],
  newHireAdded: [ASSIGN_CHECKLIST, 'manager', 'hr'],
};

export function toRuleValues({trigger, action, target, enabled}) {
  return action === ASSIGN_CHECKLIST
    ? {trigger, outcome: action, templateId: target, enabled}
    : {trigger, outcome: target, templateId: null, enabled};
}

export function toRuleBody({trigger, outcome, templateId, enabled}) {
  return outcome === ASSIGN_CHECKLIST
    ? {trigger, action: outcome, target: templateId, enabled}
    : {trigger, action: 'notify', target: outcome, enabled};
}

/** Returns the rule as a sentence. */
export function describeRule({trigger, action, target, targetName}, t) {
  return t('automations:sentence', {
    trigger: t(`automations:triggers.${trigger}`),
    outcome:
      action === ASSIGN_CHECKLIST
        ? t('automations:assignNamedChecklist', {name: targetName})
        : t(`automations:outcomes.${trigger}.${target}`),
  });
}
