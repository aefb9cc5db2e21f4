import Ban from 'lucide-react-native/icons/ban';
import Camera from 'lucide-react-native/icons/camera';
import Play from 'lucide-react-native/icons/play';
import Power from 'lucide-react-native/icons/power';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/shared/ListRow';
import type { Operation } from '@/domain/operations';
import { useFormat } from '@/hooks/useFormat';
import { joinDetails } from '@/i18n/formatter';
import { STATUS_APPEARANCES, type Appearance } from '@/theme/appearances';

function getAppearance(operation: Operation): Appearance {
  if (operation.kind === 'status') return STATUS_APPEARANCES[operation.body.status];
  const appearances = {
    startShift: { tone: 'accent', icon: Play },
    endShift: { tone: 'accent', icon: Power },
    load: STATUS_APPEARANCES.loaded,
    dump: STATUS_APPEARANCES.dumping,
    notDumped: { tone: 'warning', icon: Ban },
    photo: { tone: 'neutral', icon: Camera },
    pings: { tone: 'neutral', icon: Route },
  } as const;
  return appearances[operation.kind];
}

export function OperationRow({ operation }: { operation: Operation }) {
  const { t } = useTranslation();
  const { formatDateTime, formatQuantity } = useFormat();

  function getDetail(): string | null {
    switch (operation.kind) {
      case 'load':
        return joinDetails(
          formatQuantity(operation.body.quantity, operation.body.unit),
          operation.body.material,
        );
      case 'dump':
        return operation.dumpSiteName;
      case 'status':
        return t(`common.status.${operation.body.status}`);
      default:
        return null;
    }
  }

  return (
    <ListRow
      {...getAppearance(operation)}
      title={joinDetails(t(`driver.queue.kind.${operation.kind}`), getDetail())}
      subtitle={formatDateTime(operation.at, operation.timeZone)}
    />
  );
}
