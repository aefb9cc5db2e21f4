import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { IconCircle } from '@/components/shared/IconCircle';
import { Column, Row } from '@/components/shared/Layout';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { useUser } from '@/hooks/useSession';
import { LANGUAGE_OPTIONS } from '@/i18n/languages';
import { tones } from '@/theme/theme';

import { useProfileSave } from '../useProfileSave';

export function LanguageCard() {
  const { t } = useTranslation();
  const { locale } = useUser();
  const { save, isSaving } = useProfileSave();

  return (
    <Card>
      <Row gap="md">
        <IconCircle icon={Languages} />
        <Column fill>
          <AppText variant="bodyStrong">{t('settings.language')}</AppText>
          <AppText variant="caption">{t('settings.languageHint')}</AppText>
        </Column>
        {isSaving && (
          <ActivityIndicator aria-label={t('common.loading')} color={tones.accent.color} />
        )}
      </Row>
      <SegmentedControl
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={locale}
        onChange={(value) => save({ locale: value })}
      />
    </Card>
  );
}
