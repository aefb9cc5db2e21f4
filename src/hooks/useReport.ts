import { useQuery } from '@tanstack/react-query';

import type { DateRange } from '@/domain/dates';
import { getData, type Schemas } from '@/services/api/client';

import { useApi } from './useRuntime';

export type Report = Schemas['ReportOut'];
export type HaulFigures = Schemas['HaulFiguresOut'];

export function useReport(projectId: string, { start, end }: DateRange) {
  const api = useApi();
  const params = { path: { project_id: projectId }, query: { startDate: start, endDate: end } };
  return useQuery({
    queryKey: ['report', params],
    queryFn: () => getData(api.GET('/projects/{project_id}/report', { params })),
  });
}
