import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ProjectFleetsScreen } from '@/screens/Fleets/ProjectFleetsScreen';
import { ProjectMessagesScreen } from '@/screens/Messages/ProjectMessagesScreen';
import { ProjectDashboardScreen } from '@/screens/ProjectDashboard/ProjectDashboardScreen';
import { ProjectsScreen } from '@/screens/Projects/ProjectsScreen';
import { ReportsScreen } from '@/screens/Reports/ReportsScreen';
import { ProjectRequestsScreen } from '@/screens/Requests/ProjectRequestsScreen';

/** The project screens that keep the tab bar. */
export const ProjectsStack = createNativeStackNavigator({
  initialRouteName: 'Projects',
  screenOptions: { headerShown: false },
  screens: {
    Projects: { screen: ProjectsScreen, linking: 'projects' },
    ProjectDashboard: { screen: ProjectDashboardScreen, linking: 'projects/:projectId' },
    ProjectRequests: { screen: ProjectRequestsScreen, linking: 'projects/:projectId/requests' },
    ProjectFleets: { screen: ProjectFleetsScreen, linking: 'projects/:projectId/fleets' },
    ProjectMessages: { screen: ProjectMessagesScreen, linking: 'projects/:projectId/messages' },
    Reports: { screen: ReportsScreen, linking: 'projects/:projectId/reports' },
  },
});
