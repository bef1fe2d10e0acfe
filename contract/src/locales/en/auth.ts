export default {
  signIn: 'Sign in',
  signUp: 'Sign up',
  createAccount: 'Create account',
  pitch: 'Shop, sell and repair with verified stores across Europe.',
  email: 'Email',
  password: 'Password',
  passwordHint: 'At least {{min}} characters.',
  displayName: 'Name',
  displayNameHint: 'Stores see this name, never your email.',
  toSignUp: 'New here? Sign up',
  toSignIn: 'Have an account? Sign in',
};
