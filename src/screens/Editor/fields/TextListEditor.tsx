import type {ComponentType, ReactElement, ReactNode} from 'react';

import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {type Field, listFields, removeEntry} from '../model/field';
import {AddButton, RemoveButton} from './FormButtons';
import {FieldError} from './FormScreen';
import {TextEditor, type TextEditorProps} from './TextEditor';

interface TextListEditorProps extends Pick<TextEditorProps, 'size' | 'hint'> {
  field: Field<string[]>;
  label?: string;
  addLabel: string;
  formatEntryLabel: (index: number) => string;
  Editor?: ComponentType<TextEditorProps>;
  renderLeading?: (index: number) => ReactNode;
  /** Replace the plain changes where other fields depend on the list's indexes. */
  onAdd?: () => void;
  onRemove?: (index: number) => void;
}

export function TextListEditor({
  field,
  label,
  hint,
  size,
  addLabel,
  formatEntryLabel,
  Editor = TextEditor,
  renderLeading,
  onAdd = () => field.updateValue(texts => [...texts, '']),
  onRemove = index => field.updateValue(texts => removeEntry(texts, index)),
}: TextListEditorProps): ReactElement {
  return (
    <Column gap="sm">
      {label !== undefined && <Text variant="labelSmall">{label}</Text>}
      {hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
      {listFields(field).map((entry, index) => (
        <Row key={entry.path} gap="sm" align="flex-start">
          {renderLeading?.(index)}
          <Column flex={1}>
            <Editor
              isLabelHidden
              field={entry}
              size={size}
              label={formatEntryLabel(index)}
              trailing={
                <RemoveButton name={formatEntryLabel(index)} onPress={() => onRemove(index)} />
              }
            />
          </Column>
        </Row>
      ))}
      <FieldError field={field} />
      <AddButton label={addLabel} onPress={onAdd} />
    </Column>
  );
}
