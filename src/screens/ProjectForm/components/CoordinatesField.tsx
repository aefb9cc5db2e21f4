import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/shared/TextField';
import { getDistanceM, type Coordinates } from '@/domain/coordinates';
import { parseCoordinates } from '@/domain/projects';

interface CoordinatesFieldProps {
  value: Coordinates | null;
  hasError: boolean;
  onChange: (value: Coordinates | null) => void;
}

/** Takes coordinates pasted from a map app, for a build that has no map of its own. */
export function CoordinatesField({ value, hasError, onChange }: CoordinatesFieldProps) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const typedValue = parseCoordinates(typedText);
  const isValueTyped = !value || (typedValue && getDistanceM(value, typedValue) === 0);

  return (
    <TextField
      label={t('projects.site.coordinates')}
      hint={t('projects.site.coordinatesHint')}
      error={hasError ? 'projects.site.coordinatesHint' : undefined}
      value={isValueTyped ? typedText : `${value.lat.toFixed(5)}, ${value.lng.toFixed(5)}`}
      autoCorrect={false}
      keyboardType="numbers-and-punctuation"
      onChangeText={(text) => {
        setTypedText(text);
        onChange(parseCoordinates(text));
      }}
    />
  );
}
