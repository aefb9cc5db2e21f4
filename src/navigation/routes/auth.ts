import { SignInScreen } from '@/screens/Auth/SignInScreen';

export const authRoutes = {
  SignIn: { screen: SignInScreen, linking: 'sign-in' },
};
