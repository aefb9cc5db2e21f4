import { Screen } from '@/components/shared/Screen';

export function ProjectsScreen() {
  return (
    <Screen isTopLevel title="Projects">
      {null}
    </Screen>
  );
}
