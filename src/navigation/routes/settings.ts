import { DataDeletionScreen } from '@/screens/Settings/DataDeletionScreen';
import { JoinContractorScreen } from '@/screens/Settings/JoinContractorScreen';
import { TeamScreen } from '@/screens/Settings/TeamScreen';

export const settingsRoutes = {
  Team: { screen: TeamScreen, linking: 'team' },
  JoinContractor: { screen: JoinContractorScreen, linking: 'invites/:inviteCode?' },
  DataDeletion: { screen: DataDeletionScreen, linking: 'settings/deletion' },
};
