import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { AppText } from '@/components/shared/AppText';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { useDriver } from '@/hooks/useDriver';
import { useRuntime } from '@/hooks/useRuntime';

/** Explains why location is needed, then leads to the system prompt or the system settings. */
export function LocationSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { driver } = useRuntime();
  const access = useDriver((state) => state.locationAccess);
  if (!access?.issue) return null;

  function resolveIssue(): void {
    onClose();
    driver.resolveLocationIssue().catch(() => toast.error(t('errors.unknown')));
  }

  return (
    <ConfirmSheet
      title={t(`common.locationIssue.${access.issue}`)}
      message={t(`driver.tracking.explanation.${access.issue}`)}
      confirmLabel={t(access.canPrompt ? 'driver.tracking.allow' : 'driver.tracking.openSettings')}
      cancelLabel={t('driver.tracking.notNow')}
      onConfirm={resolveIssue}
      onClose={onClose}
    >
      <AppText variant="caption">{t('driver.tracking.canStillFile')}</AppText>
    </ConfirmSheet>
  );
}
