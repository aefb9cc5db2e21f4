import Play from 'lucide-react-native/icons/play';
import Power from 'lucide-react-native/icons/power';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/shared/Button';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { Notice } from '@/components/shared/Notice';
import type { DriverAssignment } from '@/domain/work';
import { useDriverAction } from '@/hooks/useDriver';
import { spacing } from '@/theme/theme';

interface StartShiftButtonProps extends Pick<ButtonProps, 'size' | 'variant' | 'isLoading'> {
  assignment: DriverAssignment;
  onPress: (assignmentId: string) => void;
}

export function StartShiftButton({ assignment, onPress, ...props }: StartShiftButtonProps) {
  const { t } = useTranslation();
  return (
    <Button
      {...props}
      fill={props.size === 'driverMain'}
      icon={Play}
      label={t(assignment.endedAt ? 'driver.shift.restart' : 'driver.shift.start')}
      onPress={() => onPress(assignment.id)}
    />
  );
}

export function EndShiftButton({ hasOpenTicket }: { hasOpenTicket: boolean }) {
  const { t } = useTranslation();
  const { runAction, isSaving } = useDriverAction();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        size="driver"
        variant="secondary"
        icon={Power}
        label={t('driver.shift.end')}
        style={styles.endButton}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('driver.shift.endTitle')}
          message={t('driver.shift.endMessage')}
          confirmLabel={t('driver.shift.end')}
          cancelLabel={t('driver.shift.keepWorking')}
          isLoading={isSaving}
          onConfirm={() => void runAction((driver) => driver.endShift())}
          onClose={() => setIsConfirming(false)}
        >
          {hasOpenTicket && <Notice message={t('driver.shift.endWithOpenTicket')} />}
        </ConfirmSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  endButton: { paddingHorizontal: spacing.lg, borderWidth: 0 },
});
