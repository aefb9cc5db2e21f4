import { Controller, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/shared/Card';
import { DateField } from '@/components/shared/DateField';
import { Column, Row } from '@/components/shared/Layout';
import { SelectField } from '@/components/shared/SelectField';
import { CURRENCIES, type ProjectValues } from '@/domain/projects';

import { TimeZoneField } from './TimeZoneField';

export function ScheduleCard({ control }: { control: Control<ProjectValues> }) {
  const { t } = useTranslation();
  const [timeZone, startDate] = useWatch({ control, name: ['timeZone', 'startDate'] });

  return (
    <Card>
      <Controller
        control={control}
        name="startDate"
        rules={{ deps: 'endDate' }}
        render={({ field }) => (
          <DateField
            label={t('projects.form.startDate')}
            value={field.value}
            timeZone={timeZone}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="endDate"
        render={({ field, fieldState }) => (
          <DateField
            label={t('common.optionalLabel', { label: t('projects.form.endDate') })}
            value={field.value}
            error={fieldState.error?.message}
            timeZone={timeZone}
            minDate={startDate}
            onChange={field.onChange}
            onClear={() => field.onChange(null)}
          />
        )}
      />
      <Row align="flex-start">
        <Column fill>
          <Controller
            control={control}
            name="timeZone"
            render={({ field }) => <TimeZoneField value={field.value} onChange={field.onChange} />}
          />
        </Column>
        <Column style={styles.currency}>
          <Controller
            control={control}
            name="currency"
            render={({ field }) => (
              <SelectField
                label={t('projects.form.currency')}
                options={CURRENCIES.map((currency) => ({
                  value: currency,
                  label: currency,
                  description: t(`projects.currencies.${currency}`),
                }))}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  currency: { minWidth: 104 },
});
