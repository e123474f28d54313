import { SignInScreen } from './SignInScreen';

export const routes = [
  { name: 'SignIn', component: SignInScreen, options: { animation: 'slide_from_bottom' } },
];
