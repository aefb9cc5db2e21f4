import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { shadows, spacing } from '@/theme/theme';

export function NoTrucksCard({ onRequest }: { onRequest?: () => void }) {
  const { t } = useTranslation();
  return (
    <Card
      style={[
        shadows.floating,
        { gap: 0, paddingTop: spacing.xs, paddingBottom: onRequest ? spacing.lg : spacing.xs },
      ]}
    >
      <ListRow icon={Truck} title={t('map.empty.title')} subtitle={t('map.empty.message')} />
      {onRequest && <Button icon={Plus} label={t('map.empty.requestTrucks')} onPress={onRequest} />}
    </Card>
  );
}
