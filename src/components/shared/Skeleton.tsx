import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/theme/theme';

import { Card } from './Card';
import { Column, Row } from './Layout';

/** Placeholder cards, shown while a screen's data loads. */
export function Skeleton({ cardCount = 3 }: { cardCount?: number }) {
  const { t } = useTranslation();
  return (
    <Column gap="md" role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={[styles.shape, styles.circle]} />
            <Column fill gap="sm">
              <View style={[styles.shape, { width: '70%' }]} />
              <View style={[styles.shape, { width: '45%' }]} />
            </Column>
          </Row>
          <View style={styles.shape} />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  shape: { height: 14, borderRadius: radius.pill, backgroundColor: colors.divider },
  circle: { width: 40, height: 40 },
});
