import { Screen } from '@/components/shared/Screen';

export function SettingsScreen() {
  return (
    <Screen isTopLevel title="Settings">
      {null}
    </Screen>
  );
}
