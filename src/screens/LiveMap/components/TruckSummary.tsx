import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { StatusBadge } from '@/components/shared/Badge';
import { IconButton } from '@/components/shared/IconButton';
import { Column, Row } from '@/components/shared/Layout';
import { Notice } from '@/components/shared/Notice';
import {
  getDisplayedStatus,
  getStatusDurationMs,
  isWaitingLong,
  type TruckStatus,
} from '@/domain/truckStatus';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { joinDetails } from '@/i18n/formatter';

import { describeCrew, describeLastPing } from '../describeTruck';

export function TruckSummary({ truck, onClose }: { truck: TruckStatus; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(1000);
  const status = getDisplayedStatus(truck, now);
  const hasSignal = status !== 'no_signal';
  const duration = format.formatDuration(getStatusDurationMs(truck, now) / 1000);
  const issue = truck.locationIssue && t(`common.locationIssue.${truck.locationIssue}`);

  return (
    <>
      <Column gap="sm">
        <Row gap="md" align="flex-start">
          <Column fill>
            <AppText role="heading" variant="heading">
              {t('common.truck', { number: truck.truckNumber })}
            </AppText>
            <AppText variant="caption">{describeCrew(t, truck)}</AppText>
          </Column>
          <IconButton icon={X} variant="field" label={t('common.close')} onPress={onClose} />
        </Row>
        <Row wrap>
          <StatusBadge status={status} />
          <AppText variant="label">
            {joinDetails(
              hasSignal && t('map.statusDuration', { duration }),
              describeLastPing(t, format, truck, now),
            )}
          </AppText>
        </Row>
      </Column>
      {!hasSignal && (
        <Notice
          icon={WifiOff}
          title={issue ?? t('map.sheet.noSignalReason')}
          message={t('map.sheet.lastStatus', {
            status: t(`common.status.${truck.status}`),
            duration,
          })}
        />
      )}
      {hasSignal && issue && <Notice message={issue} />}
      {isWaitingLong(truck, now) && (
        <Notice icon={Hourglass} message={t('map.sheet.waiting', { duration })} />
      )}
    </>
  );
}
