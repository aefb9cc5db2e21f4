import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/Sheet';
import { FormTextField } from '@/components/shared/TextField';
import { formatHundredths } from '@/domain/decimals';
import { createTonsSchema, type MaterialGroup, type VolumeTicket } from '@/domain/invoices';
import { useFormat } from '@/hooks/useFormat';
import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { formatTicketNumber, joinDetails } from '@/i18n/formatter';
import { getData, type Schemas } from '@/services/api/client';

interface TonsFormSheetProps {
  title: string;
  subtitle: string;
  label: string;
  hint?: string;
  initialText: string;
  cubicYards: number;
  createBody: (tons: string) => Schemas['BillableTonsUpdate'];
  onClose: () => void;
}

function TonsFormSheet(props: TonsFormSheetProps) {
  const { title, subtitle, label, hint, createBody, onClose } = props;
  const { t } = useTranslation();
  const api = useApi();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createTonsSchema(props.cubicYards)),
    defaultValues: { tons: props.initialText },
  });
  const { save, isSaving } = useSave({
    request: (hundredths: number) =>
      getData(
        api.POST('/invoices/billable-tons', { body: createBody(formatHundredths(hundredths)) }),
      ),
    onSuccess: onClose,
  });

  return (
    <Sheet title={title} subtitle={subtitle} hasUnsavedInput={formState.isDirty} onClose={onClose}>
      <FormTextField control={control} name="tons" label={label} hint={hint} inputMode="decimal" />
      <Button
        label={t('common.save')}
        isLoading={isSaving}
        onPress={handleSubmit(({ tons }) => save(tons))}
      />
    </Sheet>
  );
}

interface BillableTonsSheetProps {
  /** A material takes a factor, and a ticket takes its tons. */
  target: MaterialGroup | VolumeTicket;
  onClose: () => void;
}

export function BillableTonsSheet({ target, onClose }: BillableTonsSheetProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();

  if ('tickets' in target) {
    const ticketIds = target.tickets.map(({ id }) => id);
    return (
      <TonsFormSheet
        title={target.material}
        subtitle={t('invoices.tons.appliesTo', { count: ticketIds.length })}
        label={t('invoices.tons.factor')}
        hint={t('invoices.tons.factorHint')}
        initialText=""
        cubicYards={1}
        createBody={(tonsPerYard) => ({ ticketIds, tonsPerYard })}
        onClose={onClose}
      />
    );
  }
  return (
    <TonsFormSheet
      title={formatTicketNumber(target.number)}
      subtitle={joinDetails(formatQuantity(target.quantity, 'yd3'), target.material)}
      label={t('invoices.tons.title')}
      initialText={target.billableTons ?? ''}
      cubicYards={Number(target.quantity)}
      createBody={(tons) => ({ ticketIds: [target.id], tons })}
      onClose={onClose}
    />
  );
}
