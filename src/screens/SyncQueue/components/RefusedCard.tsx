import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { Row } from '@/components/shared/Layout';
import { Notice } from '@/components/shared/Notice';
import type { QueuedOperation } from '@/domain/operations';
import { useDriverAction } from '@/hooks/useDriver';
import { describeError } from '@/i18n/describeError';
import { ApiError } from '@/services/api/errors';
import { spacing } from '@/theme/theme';

import { OperationRow } from './OperationRow';

interface RefusedCardProps {
  operation: QueuedOperation;
  hasDependents: boolean;
}

export function RefusedCard({ operation, hasDependents }: RefusedCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction } = useDriverAction();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { id, refusal } = operation;
  const isLoad = operation.kind === 'load';

  return (
    <Card style={styles.card}>
      <OperationRow operation={operation} />
      {refusal && (
        <Notice
          tone="danger"
          message={describeError(new ApiError(refusal.status, refusal.code, refusal.params))}
        />
      )}
      {hasDependents && <AppText variant="caption">{t('driver.queue.hasDependents')}</AppText>}
      {isLoad && (
        <Button
          size="driver"
          icon={Pencil}
          label={t('driver.queue.fix')}
          onPress={() => navigation.navigate('LoadTicket', { operationId: id })}
        />
      )}
      <Row>
        <Button
          fill
          size="driver"
          variant="secondary"
          label={t('common.tryAgain')}
          onPress={() => void runAction((driver) => driver.retryOperation(id))}
        />
        <Button
          fill
          size="driver"
          variant="dangerTinted"
          label={t('driver.queue.discard')}
          onPress={() => setIsConfirmingDiscard(true)}
        />
      </Row>
      {isConfirmingDiscard && (
        <ConfirmSheet
          isDestructive
          title={t('driver.queue.discardTitle')}
          message={t(isLoad ? 'driver.queue.discardLoadMessage' : 'driver.queue.discardMessage')}
          confirmLabel={t('driver.queue.discard')}
          onConfirm={() => void runAction((driver) => driver.discardOperation(id))}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.xs },
});
