import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/shared/AppText';
import { Backdrop } from '@/components/shared/Backdrop';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { HeroIllustration, Logo } from '@/components/shared/Illustrations';
import { Column, Row } from '@/components/shared/Layout';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useLanguage } from '@/hooks/useLanguage';
import { useRuntime } from '@/hooks/useRuntime';
import { LANGUAGE_OPTIONS } from '@/i18n/languages';
import { colors, radius, spacing } from '@/theme/theme';

const MIN_HEIGHT_FOR_LARGE_BRAND = 800;
// Room below the focused field for its error and the submit button.
const KEYBOARD_OFFSET = 124;

function StepBackButton({ onBack }: { onBack: () => void }) {
  const { t } = useTranslation();
  useAndroidBack(onBack);
  return <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />;
}

function LanguageButtons() {
  const { session } = useRuntime();
  const language = useLanguage();
  return LANGUAGE_OPTIONS.filter(({ value }) => value !== language).map(({ value, label }) => (
    <Button
      key={value}
      variant="plain"
      size="small"
      icon={Languages}
      label={label}
      style={styles.language}
      onPress={() => session.setLanguage(value)}
    />
  ));
}

function LargeBrand() {
  const { t } = useTranslation();
  return (
    <Column align="center" gap="sm" style={styles.largeBrand}>
      <Logo size={76} />
      <AppText variant="title">{t('auth.appName')}</AppText>
      <AppText variant="caption" align="center">
        {t('auth.tagline')}
      </AppText>
    </Column>
  );
}

function SmallBrand() {
  const { t } = useTranslation();
  return (
    <Row fill>
      <Logo size={36} />
      <AppText variant="heading" numberOfLines={1}>
        {t('auth.appName')}
      </AppText>
    </Row>
  );
}

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  /** A step without a back button is the first one, and offers the other language. */
  onBack?: () => void;
  /** False gives a long form the whole screen. */
  hasIllustration?: boolean;
  children: ReactNode;
}

export function AuthLayout(props: AuthLayoutProps) {
  const { title, subtitle, onBack, hasIllustration = true, children } = props;
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const hasLargeBrand = hasIllustration && height >= MIN_HEIGHT_FOR_LARGE_BRAND;

  return (
    <Backdrop style={{ paddingTop: insets.top }}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}
      >
        <Row gap="md" style={styles.topBar}>
          {onBack && <StepBackButton onBack={onBack} />}
          {hasLargeBrand ? <Column fill /> : <SmallBrand />}
          {!onBack && <LanguageButtons />}
        </Row>
        {hasLargeBrand && <LargeBrand />}
        {hasIllustration && (
          <View style={styles.illustration}>
            <HeroIllustration />
          </View>
        )}
        <View
          style={[
            styles.panel,
            !hasIllustration && styles.grow,
            { paddingBottom: spacing.xl + insets.bottom },
          ]}
        >
          <View>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText variant="caption">{subtitle}</AppText>
          </View>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  topBar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  language: { paddingHorizontal: spacing.sm },
  largeBrand: { paddingHorizontal: spacing.lg },
  // The panel's rounded corners overlap the illustration's ground.
  illustration: { flexGrow: 1, justifyContent: 'flex-end', marginBottom: -spacing.lg },
  panel: {
    gap: spacing.lg,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg + spacing.xs,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
});
