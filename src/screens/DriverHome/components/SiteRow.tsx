import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/shared/ListRow';
import type { SiteType } from '@/domain/geofence';
import { SITE_APPEARANCES } from '@/theme/appearances';

interface SiteRowProps {
  type: SiteType;
  name: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function SiteRow({ type, name, subtitle, trailing }: SiteRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      {...SITE_APPEARANCES[type]}
      title={name}
      subtitle={subtitle ?? t(`common.siteType.${type}`)}
      trailing={trailing}
    />
  );
}
