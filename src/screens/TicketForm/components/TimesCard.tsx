import { Controller, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/shared/Card';
import { DateField } from '@/components/shared/DateField';
import { FieldError } from '@/components/shared/Field';
import { Column, Row } from '@/components/shared/Layout';
import { TimeField } from '@/components/shared/TimeField';

import { listTimeFields } from '@/domain/ticketForm';
import type { TicketForm } from '../useTicketForm';

export function TimesCard({ form: { control }, timeZone }: { form: TicketForm; timeZone: string }) {
  const { t } = useTranslation();
  const times = useWatch({ control, name: 'times' });
  const { errors } = useFormState({ control });
  const names = listTimeFields(times);

  return (
    <Card>
      {names.map((name, index) => {
        const previousName = names[index - 1];
        return (
          <Controller
            key={name}
            control={control}
            name={`times.${name}`}
            render={({ field: { value, onChange }, fieldState }) => (
              <Row align="flex-start">
                <Column fill>
                  <TimeField
                    label={t(`tickets.field.${name}`)}
                    value={value?.time ?? ''}
                    suggestedValue={previousName && times[previousName]?.time}
                    error={fieldState.error?.message}
                    onChange={(time) => onChange({ ...value, time })}
                  />
                </Column>
                <Column fill>
                  <DateField
                    label={t('tickets.form.date')}
                    value={value?.date ?? null}
                    timeZone={timeZone}
                    onChange={(date) => onChange({ ...value, date })}
                  />
                </Column>
              </Row>
            )}
          />
        );
      })}
      <FieldError error={errors.root?.times?.message} />
    </Card>
  );
}
