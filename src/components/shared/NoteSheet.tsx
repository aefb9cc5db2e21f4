import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { createTextSchema, MAX_NOTE_LENGTH } from '@/domain/fieldSchemas';
import type { TranslationKey } from '@/i18n/i18n';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { FormTextField } from './TextField';

interface NoteSheetProps {
  title: string;
  subtitle?: string;
  label: string;
  placeholder?: string;
  /** Shown beside the field when the note is empty. */
  requiredMessage?: TranslationKey;
  submitLabel: string;
  isDestructive?: boolean;
  isLoading: boolean;
  onSubmit: (note: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks for the required note or reason of an action. */
export function NoteSheet(props: NoteSheetProps) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      z.object({ note: createTextSchema(MAX_NOTE_LENGTH, props.requiredMessage) }),
    ),
    defaultValues: { note: '' },
  });

  return (
    <Sheet
      title={props.title}
      subtitle={props.subtitle}
      hasUnsavedInput={formState.isDirty}
      onClose={props.onClose}
    >
      {props.children}
      <FormTextField
        control={control}
        name="note"
        label={props.label}
        placeholder={props.placeholder}
        multiline
      />
      <Button
        variant={props.isDestructive ? 'danger' : 'primary'}
        label={props.submitLabel}
        isLoading={props.isLoading}
        onPress={handleSubmit(({ note }) => props.onSubmit(note))}
      />
    </Sheet>
  );
}
