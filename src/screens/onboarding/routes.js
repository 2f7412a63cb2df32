import {ChecklistScreen} from './ChecklistScreen';
import {OnboardingScreen} from './OnboardingScreen';
import {TemplateFormScreen} from './TemplateFormScreen';

export const routes = [
  {name: 'Onboarding', component: OnboardingScreen, path: 'onboarding'},
  {
    name: 'OnboardingChecklist',
    component: ChecklistScreen,
    path: 'onboarding/checklist/:memberId?',
  },
  {
    name: 'OnboardingTemplateForm',
    component: TemplateFormScreen,
    path: 'onboarding/template/:templateId?',
  },
];
