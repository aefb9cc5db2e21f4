import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/shared/Card';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { FormTextField } from '@/components/shared/TextField';

import { MAX_SCALE_TICKET_NUMBER_LENGTH, UNITS } from '@/domain/ticketRules';
import type { TicketForm } from '../useTicketForm';

export function LoadCard({ form: { control } }: { form: TicketForm }) {
  const { t } = useTranslation();
  return (
    <Card>
      <FormTextField control={control} name="material" label={t('tickets.field.material')} />
      <FormTextField
        control={control}
        name="quantity"
        label={t('tickets.field.quantity')}
        inputMode="decimal"
      />
      <Controller
        control={control}
        name="unit"
        render={({ field }) => (
          <SegmentedControl
            label={t('tickets.field.unit')}
            options={UNITS.map((unit) => ({ value: unit, label: t(`common.unit.${unit}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="scaleTicketNumber"
        label={t('common.optionalLabel', { label: t('tickets.field.scaleTicketNumber') })}
        maxLength={MAX_SCALE_TICKET_NUMBER_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Card>
  );
}
