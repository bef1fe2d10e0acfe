import { resetPasswordPage } from '@marketplace/contract/accounts';
import { signInPage } from '@marketplace/contract/externalSignIn';
import { lazyScreen } from '../lazyScreen';
import { titled } from '../options';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

// These are the first screens, so they are not lazy.
export const authScreens = {
  SignIn: { screen: SignInScreen, linking: signInPage, options: titled('auth.signIn') },
  SignUp: { screen: SignUpScreen, linking: 'sign-up', options: titled('auth.signUp') },
};

/** A mailed link may be opened on a device where someone is signed in. */
export const passwordResetScreens = {
  ForgotPassword: {
    screen: lazyScreen(() => import('./ForgotPasswordScreen')),
    linking: 'forgot-password',
    options: titled('accounts.forgot.title'),
  },
  ResetPassword: {
    screen: lazyScreen(() => import('./ResetPasswordScreen')),
    linking: resetPasswordPage,
    options: titled('accounts.reset.title'),
  },
};
