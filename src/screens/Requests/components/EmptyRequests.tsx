import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import type { Schemas } from '@/services/api/client';

// The first view of each list has no icon, and so shows the illustration.
const ICONS = { incoming: undefined, upcoming: undefined, scheduled: CalendarCheck, past: Archive };

interface EmptyRequestsProps {
  view: Schemas['RequestView'];
  action?: ButtonProps;
}

export function EmptyRequests({ view, action }: EmptyRequestsProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ICONS[view]}
      title={t(`dispatch.empty.${view}.title`)}
      message={t(`dispatch.empty.${view}.message`)}
      action={action}
    />
  );
}
