import { Picker } from '@react-native-picker/picker';
import { useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Button } from './Button';
import { Field } from './Field';
import { FieldButton } from './FieldButton';
import { FieldValue } from './FieldValue';
import { layoutStyles } from './layoutStyles';
import { Sheet } from './Sheet';

const PLACEHOLDER_VALUE = '';

// Picker reports indexes reliably but converts values to strings, so options are matched by index.
function OptionPicker({ label, options, selectedOption, placeholder, onSelect, ...pickerProps }) {
  const indexOffset = selectedOption ? 0 : 1;
  // Picker processes its children again whenever they are new elements.
  const pickerItems = useMemo(() => {
    const items = indexOffset
      ? [{ value: PLACEHOLDER_VALUE, label: placeholder }, ...options]
      : options;
    return items.map((item, index) => (
      <Picker.Item
        key={index - indexOffset}
        label={item.label}
        value={String(item.value ?? PLACEHOLDER_VALUE)}
      />
    ));
  }, [indexOffset, options, placeholder]);

  function handleValueChange(_, index) {
    const option = options[index - indexOffset];
    if (option) onSelect(option);
  }

  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={String(selectedOption?.value ?? PLACEHOLDER_VALUE)}
      onValueChange={handleValueChange}
      {...pickerProps}
    >
      {pickerItems}
    </Picker>
  );
}

function WheelSelect({ label, options, selectedOption, placeholder, onSelect }) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [draftOption, setDraftOption] = useState(null);

  function openWheel() {
    setDraftOption(selectedOption ?? options[0]);
    setIsOpen(true);
  }

  function confirmDraft() {
    setIsOpen(false);
    if (draftOption) onSelect(draftOption);
  }

  return (
    <>
      <FieldButton
        label={label}
        text={selectedOption?.label}
        placeholder={placeholder}
        icon="chevron-down"
        onPress={openWheel}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        footer={<Button label="Done" onPress={confirmDraft} />}
      >
        <OptionPicker
          label={label}
          options={options}
          selectedOption={draftOption}
          placeholder={placeholder}
          onSelect={setDraftOption}
          itemStyle={{ color: colors.text }}
        />
      </Sheet>
    </>
  );
}

// The native control lies invisibly over the kit's own text, which it cannot be styled to match.
function DialogSelect(props) {
  return (
    <View style={layoutStyles.fill}>
      <FieldValue
        aria-hidden
        text={props.selectedOption?.label}
        placeholder={props.placeholder}
        icon="chevron-down"
      />
      <OptionPicker {...props} style={styles.invisiblePicker} />
    </View>
  );
}

export function SelectField({
  label,
  value,
  options,
  onChange,
  hint,
  error,
  placeholder = 'Choose',
  style,
}) {
  const Select = Platform.OS === 'ios' ? WheelSelect : DialogSelect;
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Select
        label={label}
        options={options}
        selectedOption={options.find((option) => option.value === value)}
        placeholder={placeholder}
        onSelect={(option) => onChange(option.value)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is exactly 0.
  invisiblePicker: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: Platform.OS === 'android' ? 0.01 : 0,
  },
});
