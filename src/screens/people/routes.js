import {InviteFormScreen} from './InviteFormScreen';
import {MemberFormScreen} from './MemberFormScreen';
import {MemberProfileScreen} from './MemberProfileScreen';
import {PeopleScreen} from './PeopleScreen';

export const routes = [
  {name: 'People', component: PeopleScreen, path: 'people'},
  {name: 'InviteForm', component: InviteFormScreen, path: 'people/invite'},
  {
    name: 'MemberProfile',
    component: MemberProfileScreen,
    path: 'people/:memberId',
  },
  {
    name: 'MemberForm',
    component: MemberFormScreen,
    path: 'people/:memberId/edit',
  },
];
