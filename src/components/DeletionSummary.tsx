import BellOff from 'lucide-react-native/icons/bell-off';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ticket from 'lucide-react-native/icons/ticket';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { tones } from '@/theme/theme';

import { AppText } from './shared/AppText';
import { IconLine } from './shared/Details';
import { Column, Divider } from './shared/Layout';

const REMOVED_ITEMS = [
  { key: 'removedIdentity', icon: UserRound },
  { key: 'removedLocation', icon: MapPin },
  { key: 'removedPhotos', icon: Camera },
  { key: 'removedDevices', icon: BellOff },
] as const;

const KEPT_ITEMS = [
  { key: 'keptTickets', icon: Ticket },
  { key: 'keptRecords', icon: FileText },
  { key: 'keptHash', icon: Lock },
] as const;

interface ItemListProps {
  title: string;
  items: typeof REMOVED_ITEMS | typeof KEPT_ITEMS;
  color: string;
}

function ItemList({ title, items, color }: ItemListProps) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      {items.map(({ key, icon }) => (
        <IconLine key={key} icon={icon} color={color} text={t(`settings.deletion.${key}`)} />
      ))}
    </Column>
  );
}

/** What a deletion request removes, and what it keeps. */
export function DeletionSummary() {
  const { t } = useTranslation();
  return (
    <>
      <ItemList
        title={t('settings.deletion.removedTitle')}
        items={REMOVED_ITEMS}
        color={tones.danger.color}
      />
      <Divider />
      <ItemList
        title={t('settings.deletion.keptTitle')}
        items={KEPT_ITEMS}
        color={tones.accent.color}
      />
    </>
  );
}
