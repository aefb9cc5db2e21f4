import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { DividedRows } from '@/components/shared/Card';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { FieldError } from '@/components/shared/Field';
import { OptionRow } from '@/components/shared/OptionRow';
import { useDriverAction } from '@/hooks/useDriver';

const REASONS = ['rejected', 'breakdown', 'cancelled'] as const;

function NotDumpedSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { runAction, isSaving } = useDriverAction();
  const [reason, setReason] = useState<(typeof REASONS)[number]>();
  const [hasTriedToSubmit, setHasTriedToSubmit] = useState(false);

  function closeTicket(): void {
    setHasTriedToSubmit(true);
    if (reason) void runAction((driver) => driver.reportNotDumped(reason));
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('driver.dump.couldNot')}
      message={t('driver.dump.couldNotMessage')}
      confirmLabel={t('driver.dump.couldNotConfirm')}
      isLoading={isSaving}
      onConfirm={closeTicket}
      onClose={onClose}
    >
      <DividedRows>
        {REASONS.map((option) => (
          <OptionRow
            key={option}
            role="radio"
            label={t(`driver.dump.reason.${option}`)}
            isChecked={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </DividedRows>
      {hasTriedToSubmit && !reason && <FieldError error="driver.dump.reasonRequired" />}
    </ConfirmSheet>
  );
}

export function NotDumpedButton() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        size="driver"
        variant="secondary"
        icon={Ban}
        label={t('driver.dump.couldNot')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <NotDumpedSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
