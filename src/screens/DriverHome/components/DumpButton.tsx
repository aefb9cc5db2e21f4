import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { Column } from '@/components/shared/Layout';
import { Sheet } from '@/components/shared/Sheet';
import { findUnconfirmedDumpVisit } from '@/domain/arrivals';
import { findCurrentVisit, type Visit } from '@/domain/geofence';
import type { Situation } from '@/domain/ticketOperations';
import type { DriverAssignment, DriverTicket } from '@/domain/work';
import { getSiteName } from '@/domain/workQueries';
import { useDriverAction } from '@/hooks/useDriver';
import { useFormat } from '@/hooks/useFormat';
import { colors } from '@/theme/theme';

interface DumpButtonProps {
  situation: Situation;
  assignment: DriverAssignment;
  ticket: DriverTicket;
}

/** Completes the dump in one tap, and asks first only when GPS puts the truck elsewhere. */
export function DumpButton({ situation, assignment, ticket }: DumpButtonProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { runAction, isSaving } = useDriverAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const lateVisit = findUnconfirmedDumpVisit(situation.visits, Date.parse(ticket.loadedAt));
  const isOffSite = situation.fix !== null && !findCurrentVisit(situation.visits, 'dump');
  const closeSheet = () => setIsConfirming(false);

  async function completeDump(visit?: Visit): Promise<void> {
    if (await runAction((driver) => driver.completeDump(visit)))
      toast.success(t('driver.dump.saved'));
  }

  function renderLateSheet(visit: Visit) {
    const time = formatTime(visit.lastInside.at, ticket.timeZone);
    return (
      <Sheet
        title={t('driver.dump.reminderTitle', { site: getSiteName(assignment, visit.siteId) })}
        onClose={closeSheet}
      >
        <AppText color={colors.textSecondary}>{t('driver.dump.lateMessage', { time })}</AppText>
        <Column gap="sm">
          <Button
            size="driver"
            label={t('driver.dump.dumpedAt', { time })}
            onPress={() => void completeDump(visit)}
          />
          <Button
            size="driver"
            variant="secondary"
            label={t('driver.dump.dumpingNow')}
            onPress={() => void completeDump()}
          />
        </Column>
      </Sheet>
    );
  }

  return (
    <>
      <Button
        fill
        size="driverMain"
        icon={CircleCheck}
        label={t('driver.dump.complete')}
        isLoading={isSaving}
        onPress={() => (lateVisit || isOffSite ? setIsConfirming(true) : void completeDump())}
      />
      {isConfirming && lateVisit && renderLateSheet(lateVisit)}
      {isConfirming && !lateVisit && (
        <ConfirmSheet
          title={t('driver.dump.offSiteTitle')}
          message={t('driver.dump.offSiteMessage', { site: ticket.dumpSiteName })}
          confirmLabel={t('driver.dump.offSiteConfirm')}
          onConfirm={() => void completeDump()}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
