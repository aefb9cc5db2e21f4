import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { toast } from 'sonner-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { FieldError } from '@/components/shared/Field';
import { Column } from '@/components/shared/Layout';
import { createSiteCircle } from '@/components/siteCircle';
import type { Coordinates } from '@/domain/coordinates';
import type { SiteValues } from '@/domain/projects';
import { useServices } from '@/hooks/useRuntime';
import type { MapHandle } from '@/services/map/types';
import { SITE_APPEARANCES } from '@/theme/appearances';
import { colors, radius, spacing, tones } from '@/theme/theme';

import { CoordinatesField } from './CoordinatesField';

/** The camera shows this multiple of a circle's radius, so that its surroundings are visible. */
const CAMERA_RADIUS_FACTOR = 2;
const MIN_OVERVIEW_RADIUS_M = 2500;
const PIN_SIZE = 32;

interface SitePinMapProps {
  type: SiteValues['type'];
  center: Coordinates | null;
  radiusM: number;
  otherSites: SiteValues[];
  error?: string;
  onChange: (center: Coordinates | null) => void;
}

function Pin({ type }: Pick<SitePinMapProps, 'type'>) {
  const { icon: Icon, tone } = SITE_APPEARANCES[type];
  return (
    <View style={[styles.pin, { backgroundColor: tones[tone].color }]}>
      <Icon size={16} color={colors.textInverse} />
    </View>
  );
}

export function SitePinMap(props: SitePinMapProps) {
  const { type, center, radiusM, otherSites, error, onChange } = props;
  const { t } = useTranslation();
  const { Map, location } = useServices();
  const mapRef = useRef<MapHandle>(null);
  const [hasMap, setHasMap] = useState(true);

  const getCameraPoints = (point: Coordinates) => [
    { ...point, radiusM: radiusM * CAMERA_RADIUS_FACTOR },
  ];
  const showCircle = useEffectEvent(() => center && mapRef.current?.fitTo(getCameraPoints(center)));
  useEffect(() => void showCircle(), [radiusM]);

  const locating = useMutation({
    mutationFn: () => location.getCurrentPosition(),
    onSettled(position) {
      if (!position) return void toast.error(t('projects.site.noLocation'));
      onChange({ lat: position.lat, lng: position.lng });
      mapRef.current?.fitTo(getCameraPoints(position));
    },
  });

  const locateButton = (
    <Button
      size="small"
      variant="secondary"
      icon={LocateFixed}
      label={t('projects.site.useLocation')}
      isLoading={locating.isPending}
      onPress={locating.mutate}
    />
  );

  if (!hasMap) {
    return (
      <Column gap="sm">
        <CoordinatesField value={center} hasError={!!error} onChange={onChange} />
        {locateButton}
      </Column>
    );
  }

  const pinnedSites = center ? [{ ...center, id: 'pin', name: '', type, radiusM }] : [];
  const overviewPoints = otherSites.map((site) => ({ ...site, radiusM: MIN_OVERVIEW_RADIUS_M }));

  return (
    <Column fill gap="xs">
      {error ? (
        <FieldError error={error} />
      ) : (
        <AppText variant="label">
          {t(center ? 'projects.site.moveHint' : 'projects.site.pinHint')}
        </AppText>
      )}
      <View style={styles.frame}>
        <Map
          ref={mapRef}
          accessibilityLabel={t('projects.site.map')}
          initialPoints={center ? getCameraPoints(center) : overviewPoints}
          circles={[...otherSites, ...pinnedSites].map(createSiteCircle)}
          markers={pinnedSites.map((site) => ({
            ...site,
            content: <Pin type={type} />,
            accessibilityLabel: t('projects.site.pin'),
          }))}
          style={StyleSheet.absoluteFill}
          onUnavailable={() => setHasMap(false)}
          onPress={(coordinates) => {
            void KeyboardController.dismiss();
            onChange(coordinates);
          }}
        />
        <View style={styles.locateButton}>{locateButton}</View>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', borderRadius: radius.field },
  locateButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    width: PIN_SIZE,
    height: PIN_SIZE,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.pill,
  },
});
