import { PasswordSignInScreen } from './PasswordSignInScreen';
import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInScreen } from './SignInScreen';

export const signInRoutes = {
  SignIn: SignInScreen,
  SignInCode: SignInCodeScreen,
  PasswordSignIn: PasswordSignInScreen,
};
