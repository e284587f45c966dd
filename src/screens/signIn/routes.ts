import { SignInScreen } from './SignInScreen';

export const signInRoutes = {
  SignIn: SignInScreen,
};
