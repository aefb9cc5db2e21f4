import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { DiscardSheet } from '@/components/shared/DiscardSheet';
import { IconButton } from '@/components/shared/IconButton';
import { Screen } from '@/components/shared/Screen';
import { Stepper } from '@/components/shared/Stepper';
import { FormTextField } from '@/components/shared/TextField';
import { MAX_NAME_LENGTH } from '@/domain/fieldSchemas';
import {
  DEFAULT_RADIUS_M,
  getLargerRadius,
  getSmallerRadius,
  MAX_RADIUS_M,
  MIN_RADIUS_M,
  siteEditorSchema,
  type SiteValues,
} from '@/domain/projects';
import { useFormat } from '@/hooks/useFormat';
import { joinDetails } from '@/i18n/formatter';
import { spacing } from '@/theme/theme';

import { SitePinMap } from './SitePinMap';

const FEET_PER_METER = 3.28084;

/** A site of the form, or the id and type of one that is being added. */
export type EditedSite = SiteValues | Pick<SiteValues, 'id' | 'type'>;

interface SiteEditorProps {
  site: EditedSite;
  otherSites: SiteValues[];
  onSave: (site: SiteValues) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** Covers the project form. Going back closes the editor and keeps the form. */
export function SiteEditor({ site, otherSites, onSave, onRemove, onClose }: SiteEditorProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const [confirmation, setConfirmation] = useState<'discard' | 'remove' | null>(null);
  const isListed = 'name' in site;

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(siteEditorSchema),
    defaultValues: isListed
      ? { name: site.name, center: { lat: site.lat, lng: site.lng }, radiusM: site.radiusM }
      : { name: '', center: null, radiusM: DEFAULT_RADIUS_M },
  });
  const { isDirty } = formState;
  const { field: center, fieldState: centerState } = useController({ control, name: 'center' });
  const { field: radius } = useController({ control, name: 'radiusM' });

  usePreventRemove(true, () => (isDirty ? setConfirmation('discard') : onClose()));

  const saveSite = handleSubmit(({ name, center: { lat, lng }, radiusM }) =>
    onSave({ id: site.id, type: site.type, name, lat, lng, radiusM }),
  );

  return (
    <Screen
      title={t(`common.siteType.${site.type}`)}
      isScrollable={false}
      actions={
        isListed && (
          <IconButton
            icon={Trash2}
            label={t('projects.site.remove')}
            onPress={() => setConfirmation('remove')}
          />
        )
      }
      footer={<Button fill label={t('projects.site.save')} onPress={saveSite} />}
    >
      <Card style={styles.card}>
        <FormTextField
          control={control}
          name="name"
          label={t('projects.site.name')}
          placeholder={t(`projects.site.namePlaceholder.${site.type}`)}
          autoCapitalize="words"
          enterKeyHint="done"
          maxLength={MAX_NAME_LENGTH}
        />
        <SitePinMap
          type={site.type}
          center={center.value}
          radiusM={radius.value}
          otherSites={otherSites}
          error={centerState.error?.message}
          onChange={center.onChange}
        />
        <Stepper
          label={t('projects.site.radius')}
          value={radius.value}
          valueText={joinDetails(
            formatDistance(radius.value),
            t('projects.site.feet', { feet: Math.round(radius.value * FEET_PER_METER) }),
          )}
          min={MIN_RADIUS_M}
          max={MAX_RADIUS_M}
          onChange={(value) =>
            radius.onChange(
              (value > radius.value ? getLargerRadius : getSmallerRadius)(radius.value),
            )
          }
        />
      </Card>
      {confirmation === 'discard' && (
        <DiscardSheet onConfirm={onClose} onClose={() => setConfirmation(null)} />
      )}
      {confirmation === 'remove' && isListed && (
        <ConfirmSheet
          isDestructive
          title={t('projects.site.removeTitle', { name: site.name })}
          message={t('projects.site.removeMessage')}
          confirmLabel={t('projects.site.remove')}
          onConfirm={onRemove}
          onClose={() => setConfirmation(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
