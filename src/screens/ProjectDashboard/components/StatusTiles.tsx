import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { IconCircle } from '@/components/shared/IconCircle';
import { Row } from '@/components/shared/Layout';
import { HAUL_STATUSES } from '@/domain/statusTransitions';
import { countByStatus } from '@/domain/truckStatus';
import { useNow } from '@/hooks/useNow';
import { LIVE_REFETCH_INTERVAL_MS } from '@/hooks/useRealtime';
import { useTruckStatuses } from '@/hooks/useTruckStatuses';
import { MISSING_FIGURE } from '@/i18n/formatter';
import { STATUS_APPEARANCES } from '@/theme/appearances';
import { spacing } from '@/theme/theme';

/** The truck count of each status. A tile opens the map, filtered to its status. */
export function StatusTiles({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(LIVE_REFETCH_INTERVAL_MS);
  const { data: counts } = useTruckStatuses(projectId, (trucks) => countByStatus(trucks, now));

  return (
    <Row align="stretch">
      {HAUL_STATUSES.map((status) => (
        <Card
          key={status}
          style={styles.tile}
          onPress={() => navigation.navigate('LiveMap', { projectId, status })}
        >
          <IconCircle {...STATUS_APPEARANCES[status]} size={32} />
          <AppText variant="figure">{counts?.[status] ?? MISSING_FIGURE}</AppText>
          <AppText variant="small" align="center" numberOfLines={1} adjustsFontSizeToFit>
            {t(`common.status.${status}`)}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
  },
});
