import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/Sheet';
import { FormTextField } from '@/components/shared/TextField';
import { createDeductionSchema, type HourlyDay, type InvoiceScope } from '@/domain/invoices';
import { useClientId } from '@/hooks/useClientId';
import { useFormat } from '@/hooks/useFormat';
import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { joinDetails } from '@/i18n/formatter';
import { getData } from '@/services/api/client';

interface DeductionSheetProps {
  scope: InvoiceScope;
  day: HourlyDay;
  onClose: () => void;
}

export function DeductionSheet({ scope, day, onClose }: DeductionSheetProps) {
  const { projectId, fleetCompanyId } = scope;
  const { truckId, truckNumber, workDate, deductibleMinutes } = day;
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormat();
  const api = useApi();
  const id = useClientId();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createDeductionSchema(deductibleMinutes)),
    defaultValues: { minutes: '', reason: '' },
  });
  const { save, isSaving } = useSave({
    request(values: { minutes: number; reason: string }) {
      const body = { id, projectId, fleetCompanyId, truckId, workDate, ...values };
      return getData(api.POST('/hourly-deductions', { body }));
    },
    onSuccess: onClose,
  });

  return (
    <Sheet
      title={t('invoices.hours.deduct')}
      subtitle={joinDetails(
        t('common.truck', { number: truckNumber }),
        formatWeekdayDate(workDate),
      )}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="minutes"
        label={t('invoices.hours.minutes')}
        hint={t('invoices.hours.minutesHint', { minutes: deductibleMinutes })}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('invoices.hours.reason')}
        hint={t('invoices.hours.reasonHint')}
      />
      <Button
        label={t('common.save')}
        isLoading={isSaving}
        onPress={handleSubmit((values) => save(values))}
      />
    </Sheet>
  );
}
