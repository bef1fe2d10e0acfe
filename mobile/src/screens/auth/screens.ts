import { titled } from '../options';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

// These are the first screens, so they are not lazy.
export const authScreens = {
  SignIn: { screen: SignInScreen, linking: 'sign-in', options: titled('auth.signIn') },
  SignUp: { screen: SignUpScreen, linking: 'sign-up', options: titled('auth.signUp') },
};
