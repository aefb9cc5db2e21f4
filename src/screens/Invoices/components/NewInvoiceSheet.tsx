import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { DateRangeChips } from '@/components/shared/DateRangeChips';
import { Field } from '@/components/shared/Field';
import { Row } from '@/components/shared/Layout';
import { Notice } from '@/components/shared/Notice';
import { QueryView } from '@/components/shared/QueryView';
import { SelectField } from '@/components/shared/SelectField';
import { Sheet } from '@/components/shared/Sheet';
import { getPresetRange } from '@/domain/datePresets';
import { getToday, type DateRange } from '@/domain/dates';
import type { InvoiceScope } from '@/domain/invoices';
import { useFormat } from '@/hooks/useFormat';
import { useUnbilledFleets } from '@/hooks/useInvoices';
import { useProjects } from '@/hooks/useProjects';
import type { Schemas } from '@/services/api/client';

const DATE_PRESETS = ['lastWeek', 'lastMonth'] as const;

type Fleet = Schemas['UnbilledFleetOut'];
type PeriodChoice = 'unbilled' | (typeof DATE_PRESETS)[number] | DateRange;

function resolvePeriod(choice: PeriodChoice, fleet: Fleet, timeZone: string): DateRange {
  const today = getToday(timeZone);
  if (choice === 'unbilled') {
    return { start: fleet.firstWorkDate ?? today, end: fleet.lastWorkDate ?? today };
  }
  return typeof choice === 'string' ? getPresetRange(choice, today) : choice;
}

interface NewInvoiceSheetProps {
  initialProjectId?: string;
  onPreview: (scope: InvoiceScope) => void;
  onClose: () => void;
}

export function NewInvoiceSheet({ initialProjectId, onPreview, onClose }: NewInvoiceSheetProps) {
  const { t } = useTranslation();
  const query = useProjects();
  const [projectId, setProjectId] = useState(initialProjectId);
  const project =
    query.data?.find(({ id }) => id === projectId) ??
    query.data?.find(({ status }) => status === 'active') ??
    query.data?.[0];

  return (
    <Sheet title={t('invoices.list.create')} onClose={onClose}>
      <QueryView query={query} skeletonCardCount={1}>
        {(projects) =>
          project ? (
            <>
              <SelectField
                label={t('invoices.form.project')}
                options={projects.map(({ id, name, jobNumber }) => ({
                  value: id,
                  label: name,
                  description: t('common.job', { number: jobNumber }),
                }))}
                value={project.id}
                onChange={setProjectId}
              />
              <FleetAndPeriodFields project={project} onPreview={onPreview} />
            </>
          ) : (
            <Notice tone="accent" icon={Info} message={t('invoices.form.noProjects')} />
          )
        }
      </QueryView>
    </Sheet>
  );
}

interface FleetAndPeriodFieldsProps extends Pick<NewInvoiceSheetProps, 'onPreview'> {
  project: Schemas['ProjectOut'];
}

function FleetAndPeriodFields({ project, onPreview }: FleetAndPeriodFieldsProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const query = useUnbilledFleets(project.id);
  const [fleetCompanyId, setFleetCompanyId] = useState<string>();
  const [choice, setChoice] = useState<PeriodChoice>('unbilled');
  const describeFleet = ({ ticketCount }: Fleet) =>
    t('invoices.approvedCount', { count: ticketCount });

  function renderFields(fleets: Fleet[]) {
    const fleet =
      fleets.find((item) => item.fleetCompanyId === fleetCompanyId) ??
      fleets.find(({ ticketCount }) => ticketCount > 0) ??
      fleets[0];
    if (!fleet) return <Notice tone="accent" icon={Info} message={t('invoices.form.noFleets')} />;
    const period = resolvePeriod(choice, fleet, project.timeZone);
    const scope = {
      projectId: project.id,
      fleetCompanyId: fleet.fleetCompanyId,
      periodStart: period.start,
      periodEnd: period.end,
    };

    return (
      <>
        <SelectField
          label={t('invoices.form.fleet')}
          hint={describeFleet(fleet)}
          options={fleets.map((item) => ({
            value: item.fleetCompanyId,
            label: item.fleetName,
            description: describeFleet(item),
          }))}
          value={fleet.fleetCompanyId}
          onChange={setFleetCompanyId}
        />
        <Field label={t('invoices.form.period')} hint={formatDateRange(period)}>
          <Row wrap>
            <DateRangeChips
              isOnSurface
              presets={[
                { value: 'unbilled', label: t('invoices.form.unbilled') },
                ...DATE_PRESETS.map((value) => ({ value, label: t(`reports.range.${value}`) })),
              ]}
              value={choice}
              timeZone={project.timeZone}
              onChange={setChoice}
            />
          </Row>
        </Field>
        <Button label={t('invoices.form.preview')} onPress={() => onPreview(scope)} />
      </>
    );
  }

  return (
    <QueryView query={query} skeletonCardCount={1}>
      {renderFields}
    </QueryView>
  );
}
