import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Column, Row } from '@/components/shared/Layout';
import { Sheet } from '@/components/shared/Sheet';
import { FormTextField } from '@/components/shared/TextField';
import { TruckTypeField } from '@/components/shared/TruckTypeField';
import { MAX_TRUCK_LABEL_LENGTH, truckSchema } from '@/domain/fleets';
import { useClientId } from '@/hooks/useClientId';
import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { describeError } from '@/i18n/describeError';
import { getData, type Schemas } from '@/services/api/client';
import { hasErrorCode } from '@/services/api/errors';

import { ArchiveTruckSheet } from './ArchiveTruckSheet';

interface TruckSheetProps {
  /** Omitted to add a truck. */
  truck?: Schemas['TruckOut'];
  onClose: () => void;
}

export function TruckSheet({ truck, onClose }: TruckSheetProps) {
  const { t } = useTranslation();
  const api = useApi();
  const newTruckId = useClientId();
  const [isArchiving, setIsArchiving] = useState(false);

  const { control, handleSubmit, formState, setError } = useForm({
    resolver: zodResolver(truckSchema),
    defaultValues: {
      number: truck?.number ?? '',
      plate: truck?.plate ?? '',
      type: truck?.type ?? 'triaxle',
      capacityTons: truck ? String(Number(truck.capacityTons)) : '',
    },
  });
  const { save, isSaving } = useSave({
    request: (body: Schemas['TruckUpdate']) =>
      getData(
        truck
          ? api.PUT('/trucks/{truck_id}', { params: { path: { truck_id: truck.id } }, body })
          : api.POST('/trucks', { body: { ...body, id: newTruckId } }),
      ),
    onSuccess: onClose,
    onError(error) {
      if (!hasErrorCode(error, 'truck_number_taken')) return false;
      setError('number', { message: describeError(error) });
      return true;
    },
  });

  if (truck && isArchiving) {
    return (
      <ArchiveTruckSheet truck={truck} onArchived={onClose} onClose={() => setIsArchiving(false)} />
    );
  }
  return (
    <Sheet
      title={truck ? t('common.truck', { number: truck.number }) : t('fleets.own.add.trucks')}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
    >
      <Row align="flex-start">
        {(['number', 'plate'] as const).map((name) => (
          <Column key={name} fill>
            <FormTextField
              control={control}
              name={name}
              label={t(`fleets.truck.${name}`)}
              autoCapitalize="characters"
              autoCorrect={false}
              maxLength={MAX_TRUCK_LABEL_LENGTH}
            />
          </Column>
        ))}
      </Row>
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <TruckTypeField
            label={t('fleets.truck.type')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="capacityTons"
        label={t('fleets.truck.capacity')}
        hint={t('fleets.truck.capacityHint')}
        inputMode="decimal"
      />
      <Column gap="sm">
        <Button
          label={t('fleets.truck.save')}
          isLoading={isSaving}
          onPress={handleSubmit((body) => save(body))}
        />
        {truck && (
          <Button
            variant="dangerTinted"
            label={t('fleets.archive.action')}
            onPress={() => setIsArchiving(true)}
          />
        )}
      </Column>
    </Sheet>
  );
}
