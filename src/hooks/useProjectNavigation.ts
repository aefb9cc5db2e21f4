import { useNavigation } from '@react-navigation/native';

type ProjectScreen =
  'ProjectDashboard' | 'ProjectRequests' | 'ProjectFleets' | 'ProjectMessages' | 'Reports';

/** Returns a function that opens a screen of the Projects tab, from any screen. */
export function useOpenProjectScreen() {
  const navigation = useNavigation();
  return (screen: ProjectScreen, projectId: string): void =>
    navigation.navigate(
      'Tabs',
      { screen: 'ProjectsTab', params: { screen, params: { projectId }, initial: false } },
      { pop: true },
    );
}
