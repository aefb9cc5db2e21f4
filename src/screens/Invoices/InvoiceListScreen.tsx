import type { StaticScreenProps } from '@react-navigation/native';

import { useProjects } from '@/hooks/useProjects';
import { useUser } from '@/hooks/useSession';

import { InvoiceBrowser } from './components/InvoiceBrowser';

export function InvoiceListScreen({
  route,
}: StaticScreenProps<{ projectId?: string } | undefined>) {
  const projectId = route.params?.projectId;
  const { company } = useUser();
  const project = useProjects().data?.find(({ id }) => id === projectId);
  return (
    <InvoiceBrowser projectId={projectId} subtitle={projectId ? project?.name : company.name} />
  );
}
