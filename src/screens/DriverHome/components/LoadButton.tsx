import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import type { DriverAssignment } from '@/domain/work';
import { useDriver } from '@/hooks/useDriver';
import { useServices } from '@/hooks/useRuntime';

export function LoadButton({ assignment }: { assignment: DriverAssignment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const hasDraft = useDriver((state) => state.draft?.assignmentId === assignment.id);

  function openTicket(): void {
    haptics.playTap();
    navigation.navigate('LoadTicket');
  }

  return (
    <Button
      fill
      size="driverMain"
      icon={Plus}
      label={t(hasDraft ? 'driver.load.resume' : 'driver.load.start')}
      onPress={openTicket}
    />
  );
}
