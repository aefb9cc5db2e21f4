import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Button } from '@/components/shared/Button';
import { DateField } from '@/components/shared/DateField';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { Sheet } from '@/components/shared/Sheet';
import { FormTextField } from '@/components/shared/TextField';
import { getToday } from '@/domain/dates';
import { RATE_BASES, rateSchema } from '@/domain/fleets';
import { useFormat } from '@/hooks/useFormat';
import { useApi, useServices } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { useHasRole } from '@/hooks/useSession';
import { getData, type Schemas } from '@/services/api/client';

import { RateHistory } from './RateHistory';

interface RateSheetProps {
  project: Schemas['FleetProjectOut'];
  fleetCompanyId: string;
  onClose: () => void;
}

/** A project's rate history, which a manager can add to. */
export function RateSheet({ project, fleetCompanyId, onClose }: RateSheetProps) {
  const { t } = useTranslation();
  const { formatRate } = useFormat();
  const api = useApi();
  const isManager = useHasRole('manager');
  const { createId } = useServices();

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(rateSchema),
    defaultValues: {
      basis: project.rate?.basis ?? 'per_load',
      amountCents: '',
      // The server dates a first rate so that it covers all earlier work.
      effectiveDate: project.rate ? getToday(project.timeZone) : null,
    },
  });
  const { save, isSaving } = useSave({
    request: (body: Schemas['RateCreate']) => getData(api.POST('/rates', { body })),
    onSuccess(rate) {
      toast.success(t('fleets.rate.saved', { rate: formatRate(rate) }));
      onClose();
    },
  });

  return (
    <Sheet
      title={t(
        isManager ? (project.rate ? 'fleets.rate.change' : 'fleets.rate.set') : 'fleets.rate.title',
      )}
      subtitle={project.name}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
    >
      {isManager && (
        <>
          <Controller
            control={control}
            name="basis"
            render={({ field }) => (
              <SegmentedControl
                label={t('fleets.rate.basisLabel')}
                options={RATE_BASES.map((value) => ({
                  value,
                  label: t(`fleets.rate.basis.${value}`),
                }))}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <FormTextField
            control={control}
            name="amountCents"
            label={t('fleets.rate.amount', { currency: project.currency })}
            hint={project.rate ? undefined : t('fleets.rate.firstHint')}
            inputMode="decimal"
          />
          {project.rate && (
            <Controller
              control={control}
              name="effectiveDate"
              render={({ field }) => (
                <DateField
                  label={t('fleets.rate.effectiveDate')}
                  hint={t('fleets.rate.changeHint')}
                  value={field.value}
                  timeZone={project.timeZone}
                  onChange={field.onChange}
                />
              )}
            />
          )}
          <Button
            label={t('fleets.rate.save')}
            isLoading={isSaving}
            onPress={handleSubmit((values) =>
              save({ ...values, id: createId(), projectId: project.id, fleetCompanyId }),
            )}
          />
        </>
      )}
      <RateHistory project={project} fleetCompanyId={fleetCompanyId} />
    </Sheet>
  );
}
