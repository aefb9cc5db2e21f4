import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { describeError } from '@/i18n/describeError';
import { hasErrorCode } from '@/services/api/errors';

import { ticketFormSchema, type TicketFormValues } from '@/domain/ticketForm';

const FIELDS_BY_ERROR_CODE = {
  over_capacity: 'quantity',
  dump_before_load: 'root.times',
  times_out_of_order: 'root.times',
  time_in_future: 'root.times',
  outside_work_date: 'root.times',
} as const;

export function useTicketForm(defaultValues: TicketFormValues) {
  const form = useForm({ resolver: zodResolver(ticketFormSchema), defaultValues });

  /** Shows a refusal beside its field. Returns false, so that the toast also announces it. */
  function showRefusal(error: unknown): boolean {
    for (const [code, field] of Object.entries(FIELDS_BY_ERROR_CODE)) {
      if (hasErrorCode(error, code)) form.setError(field, { message: describeError(error) });
    }
    return false;
  }

  return { form, showRefusal };
}

export type TicketForm = ReturnType<typeof useTicketForm>['form'];
