import {AutomationRuleFormScreen} from './AutomationRuleFormScreen';
import {WorkflowFormScreen} from './WorkflowFormScreen';
import {WorkflowsScreen} from './WorkflowsScreen';

export const routes = [
  {name: 'Workflows', component: WorkflowsScreen, path: 'workflows'},
  {
    name: 'WorkflowForm',
    component: WorkflowFormScreen,
    path: 'workflows/approval/:subjectType',
  },
  {
    name: 'AutomationRuleForm',
    component: AutomationRuleFormScreen,
    path: 'workflows/rule/:ruleId?',
  },
];
