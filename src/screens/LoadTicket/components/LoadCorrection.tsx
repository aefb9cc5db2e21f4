import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OperationOf } from '@/domain/operations';
import type { LoadInput } from '@/domain/ticketOperations';
import type { DriverAssignment } from '@/domain/work';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime } from '@/hooks/useRuntime';
import { joinDetails } from '@/i18n/formatter';

import { LoadForm } from './LoadForm';

interface LoadCorrectionProps {
  assignment: DriverAssignment;
  load: OperationOf<'load'>;
}

export function LoadCorrection({ assignment, load }: LoadCorrectionProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { driver } = useRuntime();
  const [input, setInput] = useState<LoadInput>({
    material: load.body.material,
    quantityText: String(Number(load.body.quantity)),
    unit: load.body.unit,
    scaleTicketNumber: load.body.scaleTicketNumber ?? '',
  });

  return (
    <LoadForm
      title={t('driver.load.correctTitle')}
      subtitle={joinDetails(load.labels.loadSiteName, formatDateTime(load.at, load.timeZone))}
      assignment={assignment}
      input={input}
      submitLabel={t('driver.load.resubmit')}
      onChange={(changes) => setInput({ ...input, ...changes })}
      onSubmit={() => driver.correctLoad(load.id, input)}
    />
  );
}
