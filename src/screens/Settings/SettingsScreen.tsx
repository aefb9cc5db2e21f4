import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import Handshake from 'lucide-react-native/icons/handshake';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DriverStatusCard } from '@/components/DriverStatusCard';
import { AppText } from '@/components/shared/AppText';
import { ListCard } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { Screen } from '@/components/shared/Screen';
import { isAdministrator } from '@/domain/accounts';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession, useUser } from '@/hooks/useSession';

import { DriverModeRow } from './components/DriverModeRow';
import { LanguageCard } from './components/LanguageCard';
import { ProfileCard } from './components/ProfileCard';
import { SignOutSheet } from './components/SignOutSheet';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useRuntime();
  const user = useUser();
  const isDriverMode = useSession((state) => state.isDriverMode);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const isDispatcher = user.role === 'dispatcher';

  return (
    <Screen
      isTopLevel
      title={t('settings.title')}
      subtitle={user.company.name}
      onRefresh={session.refreshUser}
    >
      <ProfileCard />
      {isAdministrator(user) && (
        <ListCard>
          {isDispatcher && <DriverModeRow />}
          <ListRow
            icon={Users}
            title={t('settings.team.title')}
            subtitle={t(`settings.team.subtitle.${user.company.kind}`)}
            onPress={() => navigation.navigate('Team')}
          />
          {isDispatcher && (
            <ListRow
              icon={Handshake}
              title={t('settings.join.title')}
              subtitle={t('settings.join.subtitle')}
              onPress={() => navigation.navigate('JoinContractor')}
            />
          )}
        </ListCard>
      )}
      {isDriverMode && <DriverStatusCard />}
      <LanguageCard />
      <ListCard>
        <ListRow
          icon={LogOut}
          tone="neutral"
          title={t('settings.signOut.action')}
          onPress={() => setIsSigningOut(true)}
        />
        <ListRow
          icon={Trash}
          tone="danger"
          title={t('settings.deletion.title')}
          onPress={() => navigation.navigate('DataDeletion')}
        />
      </ListCard>
      <AppText variant="caption" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </AppText>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
