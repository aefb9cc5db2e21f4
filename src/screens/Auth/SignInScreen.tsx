import { Screen } from '@/components/shared/Screen';

export function SignInScreen() {
  return (
    <Screen isTopLevel title="SignIn">
      {null}
    </Screen>
  );
}
