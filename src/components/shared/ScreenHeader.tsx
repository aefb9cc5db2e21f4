import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGoBack } from '@/hooks/useGoBack';
import { spacing } from '@/theme/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

export interface ScreenHeaderProps {
  title: string;
  /** Above the title of a top-level screen, and below any other. */
  subtitle?: string;
  /** The root of a tab: a large title and no back button. */
  isTopLevel?: boolean;
  actions?: ReactNode;
}

export function BackButton(props: Pick<ComponentProps<typeof IconButton>, 'variant' | 'size'>) {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return <IconButton icon={ChevronLeft} label={t('common.back')} onPress={goBack} {...props} />;
}

export function ScreenHeader({ title, subtitle, isTopLevel, actions }: ScreenHeaderProps) {
  const subtitleText = subtitle ? (
    <AppText variant="caption" numberOfLines={1}>
      {subtitle}
    </AppText>
  ) : null;

  return (
    <Row gap="md" style={[styles.header, isTopLevel && styles.topLevel]}>
      {!isTopLevel && <BackButton />}
      <Column fill>
        {isTopLevel && subtitleText}
        <AppText role="heading" variant={isTopLevel ? 'title' : 'heading'} numberOfLines={2}>
          {title}
        </AppText>
        {!isTopLevel && subtitleText}
      </Column>
      {actions ? <Row>{actions}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  topLevel: { paddingTop: spacing.lg, paddingBottom: spacing.lg },
});
