import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { DiscardGuard } from '@/components/shared/DiscardGuard';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { FormTextField } from '@/components/shared/TextField';
import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { useTicket, type TicketDetail } from '@/hooks/useTickets';
import { formatTicketNumber } from '@/i18n/formatter';
import { getData } from '@/services/api/client';

import { LoadCard } from './components/LoadCard';
import { SitesCard } from './components/SitesCard';
import { TimesCard } from './components/TimesCard';
import { buildCorrection, getCorrectionDefaults, type TicketFormValues } from '@/domain/ticketForm';
import { useTicketForm } from './useTicketForm';

export function TicketCorrectionScreen({ route }: StaticScreenProps<{ ticketId: string }>) {
  const { t } = useTranslation();
  const query = useTicket(route.params.ticketId);

  if (query.data) return <CorrectionForm ticket={query.data} />;
  return (
    <Screen title={t('tickets.review.correct')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function CorrectionForm({ ticket }: { ticket: TicketDetail }) {
  const { t } = useTranslation();
  const api = useApi();
  const navigation = useNavigation();
  const [originalValues] = useState(() => getCorrectionDefaults(ticket));
  const { form, showRefusal } = useTicketForm(originalValues);

  const { save, isSaving } = useSave({
    request: (values: TicketFormValues) =>
      getData(
        api.POST('/tickets/{ticket_id}/correct', {
          params: { path: { ticket_id: ticket.id } },
          body: {
            ...buildCorrection(values, originalValues, ticket.timeZone),
            expectedVersion: ticket.version,
          },
        }),
      ),
    onSuccess() {
      toast.success(t('tickets.form.corrected'));
      navigation.dispatch(StackActions.popTo('TicketDetail', { ticketId: ticket.id }));
    },
    onError: showRefusal,
  });

  return (
    <Screen
      title={t('tickets.review.correct')}
      subtitle={t('tickets.numberedTicket', { number: formatTicketNumber(ticket.number) })}
      footer={
        <Button
          fill
          label={t('tickets.form.saveCorrection')}
          isLoading={isSaving}
          onPress={form.handleSubmit(save)}
        />
      }
    >
      <LoadCard form={form} />
      <SitesCard form={form} ticket={ticket} />
      <TimesCard form={form} timeZone={ticket.timeZone} />
      <Card>
        <FormTextField
          control={form.control}
          name="reason"
          label={t('tickets.form.correctionReason')}
          multiline
        />
      </Card>
      <DiscardGuard hasUnsavedInput={form.formState.isDirty && !isSaving} />
    </Screen>
  );
}
