import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { Row } from '@/components/shared/Layout';
import { BackButton } from '@/components/shared/ScreenHeader';
import { colors, radius, shadows, spacing, touchTarget } from '@/theme/theme';

import { StatusFilters, type StatusFiltersProps } from './StatusFilters';

/** The height below the status bar, with the gap under the filters. */
export const MAP_HEADER_HEIGHT = 2 * touchTarget.minimum + spacing.sm + 2 * spacing.md;

interface MapHeaderProps extends StatusFiltersProps {
  title: string;
  hasBackButton: boolean;
  isListOpen: boolean;
  onToggleList?: () => void;
}

export function MapHeader(props: MapHeaderProps) {
  const { title, hasBackButton, isListOpen, onToggleList, ...filterProps } = props;
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const variant = isListOpen ? 'surface' : 'floating';

  return (
    <View style={[styles.header, { top }]}>
      <Row>
        {hasBackButton && <BackButton variant={variant} />}
        <View style={[styles.title, !isListOpen && shadows.floating]}>
          <AppText role="heading" variant="bodyStrong" align="center" numberOfLines={1}>
            {title}
          </AppText>
        </View>
        {onToggleList && (
          <IconButton
            icon={isListOpen ? MapIcon : List}
            label={t(isListOpen ? 'map.showMap' : 'map.showList')}
            variant={variant}
            onPress={onToggleList}
          />
        )}
      </Row>
      <StatusFilters {...filterProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  title: {
    flex: 1,
    justifyContent: 'center',
    height: touchTarget.minimum,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
});
