import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useRuntime';
import type { TicketDetail } from '@/hooks/useTickets';
import type { MapMarker, MapProps } from '@/services/map/types';
import { SITE_APPEARANCES } from '@/theme/appearances';
import { colors, radius, tones } from '@/theme/theme';

const STAGES = ['load', 'dump'] as const;

function getStageColor(stage: (typeof STAGES)[number]): string {
  return tones[SITE_APPEARANCES[stage].tone].color;
}

type TrailMapProps = { ticket: TicketDetail } & Pick<MapProps, 'isInteractive' | 'style'>;

/** Both geofences as they were, the GPS trail, and the points where the driver tapped. */
export function TrailMap({ ticket, ...props }: TrailMapProps) {
  const { t } = useTranslation();
  const { Map } = useServices();

  const layers = useMemo(() => {
    const circles = STAGES.map((stage) => {
      const site = ticket[`${stage}Site`];
      return { ...site, id: stage, label: site.name, color: getStageColor(stage) };
    });
    const markers = STAGES.flatMap((stage): MapMarker[] => {
      const [lat, lng] = [ticket[`${stage}Lat`], ticket[`${stage}Lng`]];
      if (lat === null || lng === null) return [];
      const content = <View style={[styles.point, { backgroundColor: getStageColor(stage) }]} />;
      return [
        { id: stage, lat, lng, content, accessibilityLabel: t(`tickets.detail.${stage}Point`) },
      ];
    });
    const lines = [{ id: 'trail', points: ticket.track, color: tones.enRoute.color }];
    return { circles, markers, lines, initialPoints: [...circles, ...markers, ...ticket.track] };
  }, [t, ticket]);

  return (
    <Map key={ticket.id} accessibilityLabel={t('tickets.detail.trail')} {...layers} {...props} />
  );
}

const styles = StyleSheet.create({
  point: {
    width: 16,
    height: 16,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radius.pill,
  },
});
