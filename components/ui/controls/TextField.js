import { useContext, useImperativeHandle, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FieldFrame } from './FieldFrame.js';
import { FormSavingContext } from './formSubmission.js';
import { Row } from '../layout/Flex.js';
import { SecondaryText } from './Text.js';
import { TextInput } from './TextInput.js';

const INPUT_PROPS_BY_TYPE = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  integer: { inputMode: 'numeric', selectTextOnFocus: true },
  multiline: { multiline: true, enterKeyHint: 'enter' },
};

/**
 * A text input bound to the react-hook-form field `name`. The return key moves to nextFieldName.
 * onEdit(text) runs before the field changes, to update a linked field.
 */
export function TextField({
  form,
  name,
  label,
  type = 'text',
  nextFieldName,
  prefix,
  unit,
  trailing,
  fill,
  onEdit,
  ...inputProps
}) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref: registerInput, value, onChange, onBlur } = field;
  const [isFocused, setIsFocused] = useState(false);
  const isSaving = useContext(FormSavingContext);
  const inputRef = useRef(null);
  const focusInput = () => inputRef.current?.focus();
  useImperativeHandle(registerInput, () => ({ focus: focusInput }), []);

  const returnKeyProps = nextFieldName
    ? { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(nextFieldName) }
    : { enterKeyHint: 'done' };

  function handleChangeText(text) {
    onEdit?.(text);
    onChange(text);
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <FieldFrame
      label={label}
      errorMessage={fieldState.error?.message}
      isFocused={isFocused}
      trailing={trailing}
      fill={fill}
      accessible={false}
      tabIndex={-1}
      onPress={focusInput}
    >
      <Row gap="xs">
        {prefix && <SecondaryText>{prefix}</SecondaryText>}
        <TextInput
          ref={inputRef}
          aria-label={label}
          value={value}
          editable={!isSaving}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={type === 'multiline' && styles.multiline}
          {...returnKeyProps}
          {...INPUT_PROPS_BY_TYPE[type]}
          {...inputProps}
        />
        {unit && <SecondaryText>{unit}</SecondaryText>}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 72, maxHeight: 160, textAlignVertical: 'top' } });
