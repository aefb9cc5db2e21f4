import type { StaticScreenProps } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/shared/Chip';
import { DateRangeChips } from '@/components/shared/DateRangeChips';
import { IconButton } from '@/components/shared/IconButton';
import { getVisibleData, QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { getPresetRange, type DatePreset } from '@/domain/datePresets';
import { getToday, type DateRange } from '@/domain/dates';
import { useProject } from '@/hooks/useProjects';
import { useReport } from '@/hooks/useReport';
import { useShareFile } from '@/hooks/useShareFile';
import type { Schemas } from '@/services/api/client';

import { EmptyReport } from './components/EmptyReport';
import { ReportContent } from './components/ReportContent';

const PRESETS = ['last7Days', 'today', 'thisMonth'] as const;

export function ReportsScreen({ route }: StaticScreenProps<{ projectId: string }>) {
  const { t } = useTranslation();
  const query = useProject(route.params.projectId);
  const project = getVisibleData(query);

  if (project) return <ProjectReport project={project} />;
  return (
    <Screen title={t('reports.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function ProjectReport({ project }: { project: Schemas['ProjectOut'] }) {
  const { t } = useTranslation();
  const { shareFile, isSharing } = useShareFile();
  const [choice, setChoice] = useState<DatePreset | DateRange>('last7Days');
  const today = getToday(project.timeZone);
  const range = typeof choice === 'string' ? getPresetRange(choice, today) : choice;
  const query = useReport(project.id, range);
  const hasEarlierDates = project.startDate < range.start && project.startDate <= today;

  function exportCsv(): void {
    shareFile({
      path: `/projects/${project.id}/report.csv?startDate=${range.start}&endDate=${range.end}`,
      fileName: `tickets-${project.jobNumber}-${range.start}-${range.end}.csv`,
      mimeType: 'text/csv',
    });
  }

  function showWholeProject(): void {
    setChoice({ start: project.startDate, end: today });
  }

  return (
    <Screen
      title={t('reports.title')}
      subtitle={project.name}
      onRefresh={query.refetch}
      actions={
        <IconButton
          icon={Download}
          label={t('reports.exportCsv')}
          disabled={!query.data?.ticketCount}
          isLoading={isSharing}
          onPress={exportCsv}
        />
      }
      toolbar={
        <ChipRow>
          <DateRangeChips
            presets={PRESETS.map((value) => ({ value, label: t(`reports.range.${value}`) }))}
            value={choice}
            timeZone={project.timeZone}
            onChange={setChoice}
          />
        </ChipRow>
      }
    >
      <QueryView query={query}>
        {(report) =>
          report.overall.loadCount > 0 ? (
            <ReportContent projectId={project.id} range={range} report={report} />
          ) : (
            <EmptyReport range={range} onShowAll={hasEarlierDates ? showWholeProject : undefined} />
          )
        }
      </QueryView>
    </Screen>
  );
}
