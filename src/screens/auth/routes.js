import {CreateOrganizationScreen} from './CreateOrganizationScreen';
import {ForgotPasswordScreen} from './ForgotPasswordScreen';
import {JoinOrganizationScreen} from './JoinOrganizationScreen';
import {ResetPasswordScreen} from './ResetPasswordScreen';
import {ServerAddressScreen} from './ServerAddressScreen';
import {SignInScreen} from './SignInScreen';
import {SignUpScreen} from './SignUpScreen';
import {WelcomeScreen} from './WelcomeScreen';

// The first route of each list is where its stack starts.
export const signedOutRoutes = [
  {name: 'SignIn', component: SignInScreen},
  {name: 'SignUp', component: SignUpScreen},
  {name: 'ForgotPassword', component: ForgotPasswordScreen},
  {name: 'ResetPassword', component: ResetPasswordScreen},
  {name: 'ServerAddress', component: ServerAddressScreen},
];

export const withoutOrganizationRoutes = [
  {name: 'Welcome', component: WelcomeScreen},
  {name: 'CreateOrganization', component: CreateOrganizationScreen},
  {
    name: 'JoinOrganization',
    component: JoinOrganizationScreen,
    path: 'join/:code?',
  },
];
