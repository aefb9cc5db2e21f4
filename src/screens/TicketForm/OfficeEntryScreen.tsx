import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { DateField } from '@/components/shared/DateField';
import { DiscardGuard } from '@/components/shared/DiscardGuard';
import { Notice } from '@/components/shared/Notice';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { SelectField } from '@/components/shared/SelectField';
import { FormTextField } from '@/components/shared/TextField';
import { getDeviceTimeZone, getToday, type CalendarDate } from '@/domain/dates';
import { useClientId } from '@/hooks/useClientId';
import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { useTicketAssignments } from '@/hooks/useTickets';
import { formatTicketNumber, joinDetails } from '@/i18n/formatter';
import { getData, type Schemas } from '@/services/api/client';

import { LoadCard } from './components/LoadCard';
import { TimesCard } from './components/TimesCard';
import {
  buildOfficeEntry,
  getOfficeEntryDefaults,
  listTimeFields,
  type TicketFormValues,
} from '@/domain/ticketForm';
import { useTicketForm, type TicketForm } from './useTicketForm';

export function OfficeEntryScreen({ route }: StaticScreenProps<{ projectId?: string }>) {
  const { t } = useTranslation();
  const api = useApi();
  const navigation = useNavigation();
  // One id for the form's lifetime, so that a retried save makes one ticket.
  const ticketId = useClientId();
  const [workDate, setWorkDate] = useState(() => getToday(getDeviceTimeZone()));
  const { form, showRefusal } = useTicketForm(getOfficeEntryDefaults(workDate));

  const assignments = useTicketAssignments(workDate, route.params?.projectId);
  const assignmentId = useWatch({ control: form.control, name: 'assignmentId' });
  const timeZone =
    assignments.data?.find(({ id }) => id === assignmentId)?.timeZone ?? getDeviceTimeZone();

  const { save, isSaving } = useSave({
    request: (values: TicketFormValues) =>
      getData(
        api.POST('/tickets/office-entries', {
          body: { ...buildOfficeEntry(values, timeZone), id: ticketId },
        }),
      ),
    onSuccess({ number }) {
      toast.success(t('tickets.form.entered', { number: formatTicketNumber(number) }));
      navigation.dispatch(StackActions.replace('TicketDetail', { ticketId }));
    },
    onError: showRefusal,
  });

  function changeWorkDate(date: CalendarDate): void {
    const times = form.getValues('times');
    setWorkDate(date);
    form.setValue('assignmentId', '');
    for (const field of listTimeFields(times)) {
      form.setValue(`times.${field}`, { date, time: times[field]?.time ?? '' });
    }
  }

  return (
    <Screen
      title={t('tickets.form.enterTitle')}
      footer={
        <Button
          fill
          label={t('tickets.form.saveEntry')}
          isLoading={isSaving}
          onPress={form.handleSubmit(save)}
        />
      }
    >
      <Notice tone="accent" icon={Info} message={t('tickets.form.enterNotice')} />
      <Card>
        <DateField
          label={t('tickets.form.workDate')}
          value={workDate}
          timeZone={timeZone}
          maxDate={getToday(timeZone)}
          onChange={changeWorkDate}
        />
        <QueryView query={assignments} skeletonCardCount={1}>
          {(items) => <AssignmentField form={form} assignments={items} />}
        </QueryView>
      </Card>
      <LoadCard form={form} />
      <TimesCard form={form} timeZone={timeZone} />
      <Card>
        <FormTextField
          control={form.control}
          name="reason"
          label={t('tickets.form.enterReason')}
          multiline
        />
      </Card>
      <DiscardGuard hasUnsavedInput={form.formState.isDirty && !isSaving} />
    </Screen>
  );
}

function AssignmentField({
  form,
  assignments,
}: {
  form: TicketForm;
  assignments: Schemas['TicketAssignmentOut'][];
}) {
  const { t } = useTranslation();
  if (assignments.length === 0) return <Notice message={t('tickets.form.noAssignments')} />;

  const options = assignments.map((assignment) => ({
    value: assignment.id,
    label: joinDetails(
      t('common.truck', { number: assignment.truckNumber }),
      assignment.driverName ?? t('common.formerUser'),
    ),
    description: joinDetails(assignment.fleetName, assignment.projectName, assignment.dumpSiteName),
  }));
  return (
    <Controller
      control={form.control}
      name="assignmentId"
      render={({ field, fieldState }) => (
        <SelectField
          label={t('tickets.form.assignment')}
          options={options}
          value={field.value}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
      )}
    />
  );
}
