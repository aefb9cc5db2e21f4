import { TeamScreen } from '@/screens/Settings/TeamScreen';
import { JoinContractorScreen } from '@/screens/Settings/JoinContractorScreen';

export const settingsRoutes = {
  Team: { screen: TeamScreen, linking: 'team' },
  JoinContractor: { screen: JoinContractorScreen, linking: 'invites/:inviteCode?' },
};
