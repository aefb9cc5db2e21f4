import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/shared/Card';
import { CheckList, SelectField, type Option } from '@/components/shared/SelectField';
import { FormTextField } from '@/components/shared/TextField';
import { TimeField } from '@/components/shared/TimeField';
import { TruckTypeField } from '@/components/shared/TruckTypeField';
import { SITE_TYPES } from '@/domain/projects';
import type { RequestValues } from '@/domain/requests';

import { QuantityField } from './QuantityField';
import { WorkDateField } from './WorkDateField';

export interface RequestOptions {
  load: Option[];
  dump: Option[];
  fleets: Option[];
}

interface RequestFieldsProps {
  control: Control<RequestValues>;
  options: RequestOptions;
  timeZone: string;
}

export function RequestFields({ control, options, timeZone }: RequestFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <Controller
          control={control}
          name="truckType"
          render={({ field }) => (
            <TruckTypeField
              label={t('dispatch.form.truckType')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="quantity"
          render={({ field, fieldState }) => (
            <QuantityField
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      <Card>
        <Controller
          control={control}
          name="date"
          render={({ field }) => (
            <WorkDateField timeZone={timeZone} value={field.value} onChange={field.onChange} />
          )}
        />
        <Controller
          control={control}
          name="startTime"
          render={({ field }) => (
            <TimeField
              label={t('dispatch.form.startTime')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        {SITE_TYPES.map((type) => (
          <Controller
            key={type}
            control={control}
            name={`${type}SiteId`}
            render={({ field, fieldState }) => (
              <SelectField
                label={t(`common.siteType.${type}`)}
                options={options[type]}
                error={fieldState.error?.message}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </Card>
      <Card>
        <Controller
          control={control}
          name="fleetIds"
          render={({ field, fieldState }) => (
            <CheckList
              label={t('dispatch.form.fleets')}
              hint={field.value.length > 1 ? t('dispatch.form.fleetsHint') : undefined}
              options={options.fleets}
              error={fieldState.error?.message}
              values={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField
          multiline
          control={control}
          name="notes"
          label={t('common.optionalLabel', { label: t('dispatch.detail.notes') })}
          placeholder={t('dispatch.form.notesPlaceholder')}
        />
      </Card>
    </>
  );
}
