import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { matchesSearch } from '@/domain/search';

import { AppText } from './AppText';
import { DividedRows } from './Card';
import { Field, PickerField, type FieldProps } from './Field';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';
import { SearchField } from './TextField';

const MIN_OPTION_COUNT_FOR_SEARCH = 10;

export interface Option<Value = string> {
  value: Value;
  label: string;
  description?: string;
}

interface Selection<Value> {
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

interface OptionSheetProps<Value> extends Selection<Value> {
  title: string;
  onClose: () => void;
}

/** Chooses one option and closes. A long list gets a search field. */
export function OptionSheet<Value extends string>(props: OptionSheetProps<Value>) {
  const { title, options, value, onChange, onClose } = props;
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = options.filter(({ label, description = '' }) =>
    matchesSearch(searchText, label, description),
  );

  return (
    <Sheet title={title} onClose={onClose}>
      {options.length >= MIN_OPTION_COUNT_FOR_SEARCH && (
        <SearchField
          placeholder={t('common.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <DividedRows>
        {matches.map((option) => (
          <OptionRow
            key={option.value}
            role="radio"
            label={option.label}
            description={option.description}
            isChecked={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </DividedRows>
      {searchText && !matches.length ? (
        <AppText variant="caption">{t('common.noMatches')}</AppText>
      ) : null}
    </Sheet>
  );
}

type SelectFieldProps<Value> = FieldProps & Selection<Value> & { icon?: LucideIcon };

export function SelectField<Value extends string>(props: SelectFieldProps<Value>) {
  const { options, value, onChange, ...field } = props;
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find((option) => option.value === value)?.label;

  return (
    <>
      <PickerField {...field} valueText={valueText} onPress={() => setIsOpen(true)} />
      {isOpen && <OptionSheet {...props} title={field.label} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface CheckListProps extends FieldProps {
  options: Option[];
  values: string[];
  onChange: (values: string[]) => void;
}

/** Chooses any number of options, in place. */
export function CheckList({ options, values, onChange, ...field }: CheckListProps) {
  function toggleValue(value: string): void {
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  }

  return (
    <Field {...field}>
      <DividedRows>
        {options.map(({ value, label, description }) => (
          <OptionRow
            key={value}
            role="checkbox"
            label={label}
            description={description}
            isChecked={values.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </DividedRows>
    </Field>
  );
}
