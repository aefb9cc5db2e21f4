import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '@/theme/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Layout';
import { ModalSheet } from './ModalSheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <ModalSheet title={props.title} onClose={props.onClose}>
      <AppText color={colors.textSecondary}>{props.message}</AppText>
      {props.children}
      <Column gap="sm">
        <Button
          size="driver"
          variant={props.isDestructive ? 'danger' : 'primary'}
          label={props.confirmLabel}
          isLoading={props.isLoading}
          onPress={props.onConfirm}
        />
        <Button
          size="driver"
          variant="secondary"
          label={props.cancelLabel ?? t('common.cancel')}
          onPress={props.onClose}
        />
      </Column>
    </ModalSheet>
  );
}
