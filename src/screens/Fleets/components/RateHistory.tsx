import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { DividedRows } from '@/components/shared/Card';
import { Column } from '@/components/shared/Layout';
import { ListRow } from '@/components/shared/ListRow';
import { QueryView } from '@/components/shared/QueryView';
import { getToday } from '@/domain/dates';
import { addRateStates } from '@/domain/fleets';
import { useRateHistory } from '@/hooks/useFleets';
import { useFormat } from '@/hooks/useFormat';
import { useHasRole } from '@/hooks/useSession';
import type { Schemas } from '@/services/api/client';

const TONES = {
  current: 'success',
  scheduled: 'accent',
  replaced: 'neutral',
  past: 'neutral',
} as const;

interface RateHistoryProps {
  project: Schemas['FleetProjectOut'];
  fleetCompanyId: string;
}

export function RateHistory({ project, fleetCompanyId }: RateHistoryProps) {
  const { t } = useTranslation();
  const { formatRate, formatDate } = useFormat();
  const isManager = useHasRole('manager');

  return (
    <QueryView query={useRateHistory(project.id, fleetCompanyId)}>
      {(rates) =>
        rates.length > 0 ? (
          <Column>
            <AppText role="heading" variant="label">
              {t('fleets.rate.history')}
            </AppText>
            <DividedRows>
              {addRateStates(rates, getToday(project.timeZone)).map((rate) => (
                <ListRow
                  key={rate.id}
                  title={formatRate(rate)}
                  subtitle={t('fleets.rate.from', { date: formatDate(rate.effectiveDate) })}
                  trailing={
                    <Badge label={t(`fleets.rate.state.${rate.state}`)} tone={TONES[rate.state]} />
                  }
                />
              ))}
            </DividedRows>
          </Column>
        ) : (
          !isManager && <AppText>{t('fleets.rate.askManager')}</AppText>
        )
      }
    </QueryView>
  );
}
