import { useRef, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';

import { Field } from '@/components/shared/Field';
import { findSignInCode, SIGN_IN_CODE_LENGTH } from '@/domain/accounts';
import {
  colors,
  fonts,
  MAX_FONT_SCALE,
  radius,
  spacing,
  tones,
  touchTarget,
  typography,
} from '@/theme/theme';

// A cell must accept a whole pasted or autofilled text, which is then spread over the cells.
const MAX_PASTED_LENGTH = 100;

interface CodeInputProps {
  ref: RefObject<OtpTextInput | null>;
  label: string;
  error?: string;
  onChangeCode: (code: string) => void;
}

export function CodeInput({ ref, label, error, onChangeCode }: CodeInputProps) {
  const enteredText = useRef('');

  // Deferred, because the library handles the same event next and stores the text in one cell.
  function spreadCode(code: string): void {
    setTimeout(() => ref.current?.setValue(code));
  }

  return (
    <Field label={label} error={error}>
      <OtpTextInput
        ref={ref}
        autoFocus
        selectTextOnFocus
        aria-label={label}
        autoComplete="one-time-code"
        keyboardType="number-pad"
        inputCount={SIGN_IN_CODE_LENGTH}
        maxLength={MAX_PASTED_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        tintColor={tones.accent.color}
        offTintColor={error ? tones.danger.color : colors.border}
        containerStyle={styles.cells}
        textInputStyle={styles.cell}
        onChange={({ nativeEvent }) => {
          const pastedCode = findSignInCode(nativeEvent.text);
          if (pastedCode) spreadCode(pastedCode);
        }}
        handleTextChange={(text) => {
          enteredText.current = text;
          onChangeCode(text);
        }}
        handleCellTextChange={(cellText) => {
          // Fast typing can put two digits in a cell before the focus moves.
          if (cellText.length > 1 && !findSignInCode(cellText)) {
            spreadCode(enteredText.current.slice(0, SIGN_IN_CODE_LENGTH));
          }
        }}
      />
    </Field>
  );
}

const BORDER_WIDTH = 1.5;

const styles = StyleSheet.create({
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    width: 'auto',
    minWidth: 0,
    height: touchTarget.driver,
    margin: 0,
    padding: 0,
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: BORDER_WIDTH,
    borderRadius: radius.field,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.field,
    color: colors.text,
    fontFamily: fonts.semibold,
    fontSize: typography.figure.fontSize,
    fontWeight: 'normal',
    includeFontPadding: false,
  },
});
