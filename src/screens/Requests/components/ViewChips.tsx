import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/shared/Chip';
import { useRequestCounts } from '@/hooks/useRequests';
import type { Schemas } from '@/services/api/client';

interface ViewChipsProps<View> {
  views: readonly View[];
  value: View;
  projectId?: string;
  onChange: (view: View) => void;
}

export function ViewChips<View extends Schemas['RequestView']>(props: ViewChipsProps<View>) {
  const { t } = useTranslation();
  const counts: Partial<Record<Schemas['RequestView'], number>> | undefined = useRequestCounts(
    props.projectId,
  ).data;

  return (
    <ChipRow>
      {props.views.map((view) => (
        <Chip
          key={view}
          label={t(`dispatch.views.${view as Schemas['RequestView']}`)}
          count={counts?.[view] || undefined}
          isSelected={view === props.value}
          onPress={() => props.onChange(view)}
        />
      ))}
    </ChipRow>
  );
}
