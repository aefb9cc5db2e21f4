import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/shared/Notice';
import { matchesFilter, type TruckFilter } from '@/domain/truckFilter';
import { hasPosition, isWaitingLong, LONG_WAIT_MINUTES } from '@/domain/truckStatus';
import type { TruckScope } from '@/hooks/useTruckStatuses';
import { radius, shadows } from '@/theme/theme';

import { useTruckSummary } from '../useLiveTrucks';

interface MapCalloutsProps {
  projectId: TruckScope;
  filter: TruckFilter;
  onSelectTruck: (truckId: string) => void;
  onShowList: (filter: TruckFilter) => void;
}

function Callout(props: ComponentProps<typeof Notice>) {
  return (
    <View style={styles.callout}>
      <Notice {...props} />
    </View>
  );
}

/** What the markers alone do not show: long waits, and trucks that have no marker. */
export function MapCallouts({ projectId, filter, onSelectTruck, onShowList }: MapCalloutsProps) {
  const { t } = useTranslation();
  const { waitingTrucks, unplacedCount, hasMatches } = useTruckSummary(projectId, (trucks, now) => {
    const matches = trucks.filter((truck) => matchesFilter(truck, filter, now));
    return {
      waitingTrucks: matches
        .filter((truck) => isWaitingLong(truck, now))
        .map(({ truckId, truckNumber }) => ({ truckId, truckNumber })),
      unplacedCount: matches.filter((truck) => !hasPosition(truck)).length,
      hasMatches: matches.length > 0,
    };
  });
  const [firstWaitingTruck, ...otherWaitingTrucks] = waitingTrucks;
  const minutes = LONG_WAIT_MINUTES;

  if (!hasMatches)
    return <Callout tone="accent" icon={SearchX} message={t('map.empty.filtered')} />;
  return (
    <>
      {unplacedCount > 0 && (
        <Callout
          tone="neutral"
          icon={MapPinOff}
          message={t('map.unplaced', { count: unplacedCount })}
          onPress={() => onShowList('no_signal')}
        />
      )}
      {otherWaitingTrucks.length > 0 ? (
        <Callout
          icon={Hourglass}
          message={t('map.longWait.trucks', { count: waitingTrucks.length, minutes })}
          onPress={() => onShowList('waiting')}
        />
      ) : (
        firstWaitingTruck && (
          <Callout
            icon={Hourglass}
            message={t('map.longWait.truck', { number: firstWaitingTruck.truckNumber, minutes })}
            onPress={() => onSelectTruck(firstWaitingTruck.truckId)}
          />
        )
      )}
    </>
  );
}

const styles = StyleSheet.create({
  callout: { borderRadius: radius.field, ...shadows.floating },
});
