import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import { useForm, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Button } from '@/components/shared/Button';
import { DiscardGuard } from '@/components/shared/DiscardGuard';
import { Screen } from '@/components/shared/Screen';
import type { Option } from '@/components/shared/SelectField';
import { getToday } from '@/domain/dates';
import {
  createRequestValues,
  requestSchema,
  type RequestValues,
  type TruckRequest,
} from '@/domain/requests';
import { useClientId } from '@/hooks/useClientId';
import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import type { TranslationKey } from '@/i18n/i18n';
import { getData, type Schemas } from '@/services/api/client';

import { RequestFields, type RequestOptions } from './RequestFields';

interface RequestFormProps {
  project: Schemas['ProjectOut'];
  options: RequestOptions;
  repeated: TruckRequest | undefined;
}

function getValues(options: Option[]): string[] {
  return options.map(({ value }) => value);
}

export function RequestForm({ project, options, repeated }: RequestFormProps) {
  const { t } = useTranslation();
  const api = useApi();
  const navigation = useNavigation();
  const id = useClientId();
  const choices = {
    today: getToday(project.timeZone),
    loadSiteIds: getValues(options.load),
    dumpSiteIds: getValues(options.dump),
    fleetIds: getValues(options.fleets),
  };
  const { control, handleSubmit, formState } = useForm<RequestValues>({
    resolver: zodResolver(requestSchema),
    defaultValues: createRequestValues(choices, repeated),
  });

  const { save, isSaving } = useSave({
    request: (values: RequestValues) => {
      // A fleet that left the project while the form was open can no longer be unticked.
      const fleetIds = values.fleetIds.filter((fleetId) => choices.fleetIds.includes(fleetId));
      const body = { ...values, id, projectId: project.id, fleetIds };
      return getData(api.POST('/truck-requests', { body }));
    },
    onSuccess: () => navigation.dispatch(StackActions.replace('RequestDetail', { requestId: id })),
  });

  // The invalid field may be scrolled out of view.
  function showFirstError(errors: FieldErrors<RequestValues>): void {
    toast.error(t(Object.values(errors)[0]?.message as TranslationKey));
  }

  return (
    <Screen
      title={t('dispatch.form.title')}
      subtitle={project.name}
      footer={
        <Button
          fill
          icon={Send}
          label={t('dispatch.form.submit')}
          isLoading={isSaving}
          onPress={handleSubmit(save, showFirstError)}
        />
      }
    >
      <RequestFields control={control} options={options} timeZone={project.timeZone} />
      <DiscardGuard hasUnsavedInput={formState.isDirty && !isSaving} />
    </Screen>
  );
}
