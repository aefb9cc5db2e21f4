import type { LucideIcon } from 'lucide-react-native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode, type Ref } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, fonts, MAX_FONT_SCALE, radius, spacing, tones } from '@/theme/theme';

import { Field, fieldStyles, type FieldProps } from './Field';
import { IconButton } from './IconButton';

interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: LucideIcon;
  trailing?: ReactNode;
  isInvalid?: boolean;
  isOnBackdrop?: boolean;
}

function TextBox({ icon: Icon, trailing, isInvalid, isOnBackdrop, ...props }: TextBoxProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        fieldStyles.box,
        isOnBackdrop && styles.onBackdrop,
        isFocused && fieldStyles.focused,
        isInvalid && fieldStyles.invalid,
      ]}
    >
      {Icon && <Icon size={20} color={tones.accent.color} />}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...props}
        style={[styles.input, props.multiline && styles.multiline]}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

type TextFieldProps = FieldProps & TextBoxProps;

export function TextField({ label, hint, error, ...props }: TextFieldProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      <TextBox aria-label={label} isInvalid={!!error} {...props} />
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A TextField bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          {...props}
        />
      )}
    />
  );
}

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const satisfies TextInputProps;

interface SearchFieldProps extends TextBoxProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const clearText = () => props.onChangeText('');
  return (
    <TextBox
      aria-label={props.placeholder}
      icon={Search}
      enterKeyHint="search"
      autoCorrect={false}
      trailing={
        props.value ? (
          <IconButton icon={X} variant="plain" label={t('common.clear')} onPress={clearText} />
        ) : null
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  onBackdrop: { borderRadius: radius.pill, backgroundColor: colors.surface },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingVertical: spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
