import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/shared/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { joinDetails } from '@/i18n/formatter';
import type { Schemas } from '@/services/api/client';

export function TruckRow({ truck, onPress }: { truck: Schemas['TruckOut']; onPress?: () => void }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  return (
    <ListRow
      icon={Truck}
      title={t('common.truck', { number: truck.number })}
      subtitle={joinDetails(
        t(`common.truckType.${truck.type}`),
        formatQuantity(truck.capacityTons, 't'),
        truck.plate,
      )}
      onPress={onPress}
    />
  );
}
