import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DividedRows } from '@/components/shared/Card';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { ListRow } from '@/components/shared/ListRow';
import { Sheet } from '@/components/shared/Sheet';
import type { Assignment } from '@/domain/assignments';
import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { getData } from '@/services/api/client';

import { ReplaceSheet } from './ReplaceSheet';

interface AssignmentSheetProps {
  assignment: Assignment;
  canReplace: boolean;
  onClose: () => void;
}

/** A dispatcher's actions on one assignment. */
export function AssignmentSheet({ assignment, canReplace, onClose }: AssignmentSheetProps) {
  const { t } = useTranslation();
  const api = useApi();
  const [step, setStep] = useState<'menu' | 'replace' | 'confirm'>('menu');
  const number = assignment.truckNumber;
  const ending = assignment.state === 'active' ? 'endShift' : 'unassign';
  const params = { path: { assignment_id: assignment.id } };

  const { save, isSaving } = useSave({
    request: async () => {
      if (ending === 'unassign') {
        return getData(api.POST('/assignments/{assignment_id}/cancel', { params }));
      }
      const body = { endedAt: new Date().toISOString() };
      return getData(api.POST('/assignments/{assignment_id}/end', { params, body }));
    },
    onSuccess: onClose,
  });

  if (step === 'replace') return <ReplaceSheet assignment={assignment} onClose={onClose} />;
  if (step === 'confirm') {
    return (
      <ConfirmSheet
        isDestructive
        title={t(`dispatch.assignment.${ending}Title`, { number })}
        message={t(`dispatch.assignment.${ending}Message`)}
        confirmLabel={t(`dispatch.assignment.${ending}`)}
        isLoading={isSaving}
        onConfirm={() => save()}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={t('common.truck', { number })}
      subtitle={assignment.driverName ?? t('common.formerUser')}
      onClose={onClose}
    >
      <DividedRows>
        {canReplace && (
          <ListRow
            icon={ArrowLeftRight}
            title={t('dispatch.assignment.replace')}
            onPress={() => setStep('replace')}
          />
        )}
        {assignment.state !== 'ended' && (
          <ListRow
            tone="danger"
            icon={ending === 'endShift' ? CircleStop : CircleMinus}
            title={t(`dispatch.assignment.${ending}`)}
            onPress={() => setStep('confirm')}
          />
        )}
      </DividedRows>
    </Sheet>
  );
}
