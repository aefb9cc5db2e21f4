import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';

import { ListRow } from '@/components/shared/ListRow';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { colors, tones } from '@/theme/theme';

export function DriverModeRow() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const isDriverMode = useSession((state) => state.isDriverMode);
  const title = t('settings.driverMode.title');

  return (
    <ListRow
      icon={Truck}
      title={title}
      subtitle={t('settings.driverMode.subtitle')}
      trailing={
        <Switch
          aria-label={title}
          value={isDriverMode}
          thumbColor={colors.surface}
          trackColor={{ false: tones.neutral.color, true: tones.accent.color }}
          onValueChange={session.setDriverMode}
        />
      }
    />
  );
}
