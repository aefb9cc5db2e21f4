import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { DeletionSummary } from '@/components/DeletionSummary';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { Notice } from '@/components/shared/Notice';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { isAdministrator, listSuccessors } from '@/domain/accounts';
import { useRuntime } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { useUser } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useTeamMembers } from '@/hooks/useTeam';
import { getData } from '@/services/api/client';
import { hasErrorCode } from '@/services/api/errors';

import { NO_SUCCESSOR, SuccessorCard } from './components/SuccessorCard';
import { UnsentWarning } from './components/UnsentWarning';

const DONE_TOAST_DURATION_MS = 8000;

export function DataDeletionScreen(_props: StaticScreenProps<undefined>) {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const user = useUser();
  const { sendNow } = useSyncStatus();
  const teamQuery = useTeamMembers({ enabled: isAdministrator(user) });
  const candidates = listSuccessors(user, teamQuery.data ?? []);
  const [choice, setChoice] = useState<string>();
  const [step, setStep] = useState<'reading' | 'choiceMissing' | 'confirming'>('reading');

  useEffect(() => void sendNow(), [sendNow]);

  const { save, isSaving } = useSave({
    async request() {
      const body = { successorId: choice === NO_SUCCESSOR ? undefined : choice };
      await getData(session.api.POST('/me/deletion-request', { body }));
      await session.endSession();
    },
    onSuccess: () =>
      toast.success(t('settings.deletion.done'), { duration: DONE_TOAST_DURATION_MS }),
    onError(error) {
      if (!hasErrorCode(error, 'successor_unavailable')) return;
      setChoice(undefined);
      setStep('reading');
    },
  });

  const isChoiceMissing = candidates.length > 0 && choice === undefined;
  const unsentWarning = <UnsentWarning consequence={t('settings.deletion.unsent')} />;
  const content = (
    <>
      <Notice tone="danger" message={t('settings.deletion.introduction')} />
      {unsentWarning}
      {candidates.length > 0 && (
        <SuccessorCard
          candidates={candidates}
          value={choice}
          error={
            step === 'choiceMissing' && isChoiceMissing
              ? t('settings.deletion.successorRequired')
              : undefined
          }
          onChange={setChoice}
        />
      )}
      <Card>
        <DeletionSummary />
      </Card>
    </>
  );

  return (
    <Screen
      title={t('settings.deletion.title')}
      footer={
        <Button
          fill
          variant="danger"
          label={t('settings.deletion.action')}
          disabled={isAdministrator(user) && !teamQuery.data}
          onPress={() => setStep(isChoiceMissing ? 'choiceMissing' : 'confirming')}
        />
      }
    >
      {isAdministrator(user) ? <QueryView query={teamQuery}>{() => content}</QueryView> : content}
      {step === 'confirming' && (
        <ConfirmSheet
          isDestructive
          title={t('settings.deletion.confirmTitle')}
          message={t('settings.deletion.introduction')}
          confirmLabel={t('settings.deletion.confirm')}
          isLoading={isSaving}
          onConfirm={save}
          onClose={() => setStep('reading')}
        >
          {unsentWarning}
        </ConfirmSheet>
      )}
    </Screen>
  );
}
