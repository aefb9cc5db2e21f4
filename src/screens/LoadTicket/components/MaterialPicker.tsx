import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Chip, ChipRow } from '@/components/shared/Chip';
import { Row } from '@/components/shared/Layout';
import { Sheet } from '@/components/shared/Sheet';
import { TextField } from '@/components/shared/TextField';
import { MAX_NAME_LENGTH } from '@/domain/fieldSchemas';
import { getRecentMaterials } from '@/domain/workQueries';
import { useDriver } from '@/hooks/useDriver';
import { useServices } from '@/hooks/useRuntime';

const FIRST_LOAD_CHIP_COUNT = 2;

function useCommonMaterials(): string[] {
  const { t } = useTranslation();
  return Object.values(t('driver.load.commonMaterials', { returnObjects: true }));
}

function MaterialSheet({
  onSelect,
  onClose,
}: {
  onSelect: (material: string) => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const commonMaterials = useCommonMaterials();
  const [text, setText] = useState('');
  const material = text.trim();

  return (
    <Sheet title={t('driver.load.material')} hasUnsavedInput={!!material} onClose={onClose}>
      <TextField
        label={t('driver.load.typeMaterial')}
        enterKeyHint="done"
        maxLength={MAX_NAME_LENGTH}
        onChangeText={setText}
        onSubmitEditing={() => material && onSelect(material)}
      />
      {material ? (
        <Button
          size="driver"
          label={t('driver.load.useMaterial')}
          onPress={() => onSelect(material)}
        />
      ) : (
        <Row wrap>
          {commonMaterials.map((name) => (
            <Chip
              key={name}
              isOnSurface
              size="driver"
              label={name}
              isSelected={false}
              onPress={() => onSelect(name)}
            />
          ))}
        </Row>
      )}
    </Sheet>
  );
}

interface MaterialPickerProps {
  projectId: string;
  material: string;
  onChange: (material: string) => void;
}

export function MaterialPicker({ projectId, material, onChange }: MaterialPickerProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const recentMaterials = getRecentMaterials(
    useDriver((state) => state.work),
    projectId,
  );
  const commonMaterials = useCommonMaterials();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const suggestions =
    recentMaterials.length > 0 ? recentMaterials : commonMaterials.slice(0, FIRST_LOAD_CHIP_COUNT);
  const names =
    !material || suggestions.includes(material) ? suggestions : [material, ...suggestions];

  function selectMaterial(name: string): void {
    haptics.playTap();
    setIsSheetOpen(false);
    onChange(name);
  }

  return (
    <>
      {/* A new key scrolls the row back to a material that was just added at its start. */}
      <ChipRow key={names[0]}>
        {names.map((name) => (
          <Chip
            key={name}
            size="driver"
            label={name}
            isSelected={name === material}
            onPress={() => selectMaterial(name)}
          />
        ))}
        <Chip
          size="driver"
          label={t('driver.load.otherMaterial')}
          isSelected={false}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
      {isSheetOpen && (
        <MaterialSheet onSelect={selectMaterial} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
