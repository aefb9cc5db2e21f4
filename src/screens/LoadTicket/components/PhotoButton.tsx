import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Column } from '@/components/shared/Layout';
import { Sheet } from '@/components/shared/Sheet';
import { useServices } from '@/hooks/useRuntime';
import { colors, radius } from '@/theme/theme';

interface PhotoButtonProps {
  photoName: string | null;
  onTake: () => void;
  onRemove: () => void;
}

export function PhotoButton({ photoName, onTake, onRemove }: PhotoButtonProps) {
  const { t } = useTranslation();
  const { photos } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!photoName) {
    return (
      <Button
        fill
        size="driver"
        variant="secondary"
        icon={Camera}
        label={t('driver.load.addPhoto')}
        onPress={onTake}
      />
    );
  }

  function closeSheet(nextAction?: () => void): void {
    setIsSheetOpen(false);
    nextAction?.();
  }

  return (
    <>
      <Button
        fill
        size="driver"
        variant="tinted"
        icon={Check}
        label={t('driver.load.photoAdded')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('driver.load.photo')} onClose={() => closeSheet()}>
          <Image
            accessibilityLabel={t('driver.load.photo')}
            source={photos.getPhotoUri(photoName)}
            contentFit="contain"
            style={styles.photo}
          />
          <Column gap="sm">
            <Button
              size="driver"
              variant="secondary"
              icon={Camera}
              label={t('driver.load.retakePhoto')}
              onPress={() => closeSheet(onTake)}
            />
            <Button
              size="driver"
              variant="dangerTinted"
              label={t('driver.load.removePhoto')}
              onPress={() => closeSheet(onRemove)}
            />
          </Column>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { height: 260, borderRadius: radius.field, backgroundColor: colors.field },
});
