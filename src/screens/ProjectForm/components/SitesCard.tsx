import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card, DividedRows } from '@/components/shared/Card';
import { FieldError } from '@/components/shared/Field';
import { Column } from '@/components/shared/Layout';
import { ListRow } from '@/components/shared/ListRow';
import { createSiteCircle } from '@/components/siteCircle';
import { MAX_SITE_COUNT, SITE_TYPES, type SiteValues } from '@/domain/projects';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useRuntime';
import { joinDetails } from '@/i18n/formatter';
import { SITE_APPEARANCES } from '@/theme/appearances';
import { radius } from '@/theme/theme';

/** Leaves room for the label below the lowest circle. */
const MAP_INSETS = { top: 0, bottom: 24 };

interface SitesCardProps {
  sites: SiteValues[];
  error?: string;
  onAdd: (type: SiteValues['type']) => void;
  onEdit: (site: SiteValues) => void;
}

export function SitesCard({ sites, error, onAdd, onEdit }: SitesCardProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { Map } = useServices();

  return (
    <Card>
      <Column>
        <AppText role="heading" variant="bodyStrong">
          {t('projects.form.sites')}
        </AppText>
        <AppText variant="caption">{t('projects.form.sitesHint')}</AppText>
      </Column>
      {sites.length > 0 && (
        <Column>
          <View style={styles.mapFrame}>
            <Map
              // A new map fits its camera to the changed sites.
              key={JSON.stringify(sites)}
              isInteractive={false}
              accessibilityLabel={t('projects.form.sitesMap')}
              initialPoints={sites}
              insets={MAP_INSETS}
              circles={sites.map(createSiteCircle)}
              style={StyleSheet.absoluteFill}
            />
          </View>
          <DividedRows>
            {sites.map((site) => (
              <ListRow
                key={site.id}
                title={site.name}
                subtitle={joinDetails(
                  t(`common.siteType.${site.type}`),
                  formatDistance(site.radiusM),
                )}
                {...SITE_APPEARANCES[site.type]}
                onPress={() => onEdit(site)}
              />
            ))}
          </DividedRows>
        </Column>
      )}
      <FieldError error={error} />
      {sites.length < MAX_SITE_COUNT && (
        <Column gap="sm">
          {SITE_TYPES.map((type) => (
            <Button
              key={type}
              size="small"
              variant="tinted"
              icon={Plus}
              label={t(`projects.site.add.${type}`)}
              onPress={() => onAdd(type)}
            />
          ))}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  mapFrame: { height: 200, overflow: 'hidden', borderRadius: radius.field },
});
