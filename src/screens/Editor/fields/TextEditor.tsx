import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';

import {TextField, type TextFieldProps} from '../../../components/molecules/TextField';
import {getOwnError, type InputField} from '../model/field';
import {FieldAnchor} from './FormScreen';

export type TextEditorProps = TextFieldProps & {
  field: InputField<string | null>;
  size?: 'line' | 'sentence' | 'paragraph';
  /** Stores empty text as null. */
  isNullable?: boolean;
};

export function TextEditor({
  field,
  size = 'line',
  isNullable,
  ...props
}: TextEditorProps): ReactElement {
  return (
    <FieldAnchor path={field.path}>
      <TextField
        value={field.value ?? ''}
        error={getOwnError(field)}
        multiline={size !== 'line'}
        style={size === 'sentence' && styles.sentence}
        onChangeText={text => field.setValue(isNullable && text === '' ? null : text)}
        {...props}
      />
    </FieldAnchor>
  );
}

type ParsedTextEditorProps = Omit<TextEditorProps, 'field'> & {
  field: InputField<unknown>;
  /** The stored value as text. */
  value: string;
  /** Text that does not match is not accepted. */
  pattern?: RegExp;
  onChangeText: (text: string) => void;
};

/** For text that is parsed before it is stored: shows what was typed until the input loses focus. */
export function ParsedTextEditor({
  field,
  value,
  pattern,
  onChangeText,
  ...props
}: ParsedTextEditorProps): ReactElement {
  const [typedText, setTypedText] = useState<string | null>(null);

  function setValue(text: string) {
    if (!pattern || pattern.test(text)) {
      setTypedText(text);
      onChangeText(text);
    }
  }

  return (
    <TextEditor
      {...props}
      field={{...field, value: typedText ?? value, setValue}}
      onBlur={() => setTypedText(null)}
    />
  );
}

const styles = StyleSheet.create({sentence: {minHeight: 72}});
