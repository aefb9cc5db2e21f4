import { useNavigation } from '@react-navigation/native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LocateOff from 'lucide-react-native/icons/locate-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationSheet } from '@/components/driver/LocationSheet';
import { TRACKING_APPEARANCES } from '@/components/driver/trackingAppearances';
import { ListCard } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { useDriver } from '@/hooks/useDriver';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useTrackingState } from '@/hooks/useTrackingState';
import type { Appearance } from '@/theme/appearances';

function SyncRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { waitingCount, attentionCount } = useSyncStatus();

  function describeQueue(): Appearance & { subtitle: string } {
    if (attentionCount > 0) {
      const subtitle = t('driver.queue.attentionCount', { count: attentionCount });
      return { tone: 'danger', icon: TriangleAlert, subtitle };
    }
    if (waitingCount > 0) {
      const subtitle = t('driver.queue.waitingCount', { count: waitingCount });
      return { tone: 'warning', icon: CloudUpload, subtitle };
    }
    return { tone: 'success', icon: CloudCheck, subtitle: t('driver.queue.allSentTitle') };
  }

  return (
    <ListRow
      title={t('driver.queue.title')}
      {...describeQueue()}
      onPress={() => navigation.navigate('SyncQueue')}
    />
  );
}

function LocationRow() {
  const { t } = useTranslation();
  const trackingState = useTrackingState();
  const issue = useDriver((state) => state.locationAccess?.issue);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('driver.tracking.title');

  if (!issue) {
    const subtitle = t(`driver.tracking.${trackingState}`);
    return <ListRow title={title} subtitle={subtitle} {...TRACKING_APPEARANCES[trackingState]} />;
  }
  return (
    <>
      <ListRow
        title={title}
        subtitle={t(`common.locationIssue.${issue}`)}
        tone="warning"
        icon={LocateOff}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <LocationSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** The state of the offline queue and of location sharing. */
export function DriverStatusCard() {
  return (
    <ListCard>
      <SyncRow />
      <LocationRow />
    </ListCard>
  );
}
