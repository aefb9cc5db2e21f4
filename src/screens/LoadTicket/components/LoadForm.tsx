import CircleCheck from 'lucide-react-native/icons/circle-check';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { FieldError } from '@/components/shared/Field';
import { Row } from '@/components/shared/Layout';
import { Screen } from '@/components/shared/Screen';
import type { ScreenHeaderProps } from '@/components/shared/ScreenHeader';
import { Sheet } from '@/components/shared/Sheet';
import { TextField } from '@/components/shared/TextField';
import type { LoadInput } from '@/domain/ticketOperations';
import {
  applyKeypadKey,
  BACKSPACE_KEY,
  findQuantityProblem,
  MAX_SCALE_TICKET_NUMBER_LENGTH,
} from '@/domain/ticketRules';
import type { DriverAssignment } from '@/domain/work';
import { useDriverAction } from '@/hooks/useDriver';
import { useGoBack } from '@/hooks/useGoBack';
import { useServices } from '@/hooks/useRuntime';

import { Keypad } from './Keypad';
import { MaterialPicker } from './MaterialPicker';
import { QuantityCard } from './QuantityCard';

interface LoadFormProps extends ScreenHeaderProps {
  assignment: DriverAssignment;
  input: LoadInput;
  /** The quantity that was prefilled from the last load, if any. */
  repeatedQuantityText?: string;
  photoButton?: ReactNode;
  submitLabel: string;
  onChange: (changes: Partial<LoadInput>) => void;
  /** Stores the load. The screen closes when it resolves. */
  onSubmit: () => Promise<void>;
}

export function LoadForm(props: LoadFormProps) {
  const {
    assignment,
    input,
    repeatedQuantityText,
    photoButton,
    submitLabel,
    onChange,
    onSubmit,
    ...header
  } = props;
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { haptics } = useServices();
  const { runAction, isSaving } = useDriverAction();
  const [hasTyped, setHasTyped] = useState(false);
  const [hasTriedToSubmit, setHasTriedToSubmit] = useState(false);
  const [isScaleSheetOpen, setIsScaleSheetOpen] = useState(false);

  const problem = findQuantityProblem(
    input.quantityText,
    input.unit,
    assignment.truck.capacityTons,
  );
  const isRepeated =
    !hasTyped && !!input.quantityText && input.quantityText === repeatedQuantityText;

  function pressKey(key: string): void {
    haptics.playTap();
    // The first digit replaces a prefilled quantity.
    const text = isRepeated && key !== BACKSPACE_KEY ? '' : input.quantityText;
    setHasTyped(true);
    onChange({ quantityText: applyKeypadKey(text, key) });
  }

  async function submitForm(): Promise<void> {
    setHasTriedToSubmit(true);
    if (problem || !input.material) return haptics.playError();
    if (await runAction(onSubmit)) goBack();
  }

  return (
    <Screen
      {...header}
      hasTransparentFooter
      footer={
        <Button
          fill
          size="driverMain"
          icon={CircleCheck}
          label={submitLabel}
          isLoading={isSaving}
          onPress={() => void submitForm()}
        />
      }
    >
      <MaterialPicker
        projectId={assignment.project.id}
        material={input.material}
        onChange={(material) => onChange({ material })}
      />
      {hasTriedToSubmit && !input.material && <FieldError error="driver.load.materialRequired" />}
      <QuantityCard
        assignment={assignment}
        input={input}
        isRepeated={isRepeated}
        problem={hasTriedToSubmit || problem === 'overCapacity' ? problem : null}
        onUnitChange={(unit) => onChange({ unit })}
      />
      <Keypad onPress={pressKey} />
      <Row>
        {photoButton}
        <Button
          fill
          size="driver"
          variant="secondary"
          icon={Scale}
          label={input.scaleTicketNumber || t('driver.load.scaleTicket')}
          onPress={() => setIsScaleSheetOpen(true)}
        />
      </Row>
      {isScaleSheetOpen && (
        <Sheet title={t('driver.load.scaleTicket')} onClose={() => setIsScaleSheetOpen(false)}>
          <ScaleTicketField
            initialValue={input.scaleTicketNumber}
            onChange={(scaleTicketNumber) => onChange({ scaleTicketNumber })}
            onDone={() => setIsScaleSheetOpen(false)}
          />
        </Sheet>
      )}
    </Screen>
  );
}

interface ScaleTicketFieldProps {
  initialValue: string;
  onChange: (text: string) => void;
  onDone: () => void;
}

function ScaleTicketField({ initialValue, onChange, onDone }: ScaleTicketFieldProps) {
  const { t } = useTranslation();
  // Sheet content renders one pass late, which would move a controlled input's cursor.
  const [defaultValue] = useState(initialValue);
  return (
    <>
      <TextField
        autoFocus
        label={t('common.optionalLabel', { label: t('driver.load.scaleTicketNumber') })}
        defaultValue={defaultValue}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        maxLength={MAX_SCALE_TICKET_NUMBER_LENGTH}
        onChangeText={(text) => onChange(text.trim())}
        onSubmitEditing={onDone}
      />
      <Button size="driver" label={t('common.done')} onPress={onDone} />
    </>
  );
}
