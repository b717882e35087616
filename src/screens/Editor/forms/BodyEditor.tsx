import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import {type ComponentType, type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Schemas} from '../../../api/types';
import {IconButton} from '../../../components/atoms/IconButton';
import {Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {SectionHeading} from '../../../components/molecules/SectionHeading';
import {SegmentedControl} from '../../../components/molecules/SegmentedControl';
import {spacing} from '../../../theme/metrics';
import {formatLetter} from '../../../utils/formatLetter';
import {DeleteDialog} from '../components/DeleteDialog';
import {SelectEditor} from '../fields/ChoiceEditors';
import {EntryCard} from '../fields/EntryCard';
import {AddButton} from '../fields/FormButtons';
import {FieldError} from '../fields/FormScreen';
import {TextEditor, type TextEditorProps} from '../fields/TextEditor';
import {TextListEditor} from '../fields/TextListEditor';
import {EMPTY_BODY} from '../model/emptyValues';
import {type Field, getField, listFields, narrowField, removeEntry} from '../model/field';
import {
  changeBodyLayout,
  convertMarkersToSymbols,
  convertSymbolsToMarkers,
  hasRows,
  insertBlankSymbol,
} from '../model/questionBody';

type Body = Schemas['QuestionBody'];
type ContentProps = {field: Field<Body>; Editor: ComponentType<TextEditorProps>};

const STYLES = ['text', 'notes', 'form', 'table', 'flow_chart', 'comparison', 'posts'] as const;

/** The structured text under a question's prompt. */
export function BodyEditor({
  field,
  allowsBlanks,
}: {
  field: Field<Body | null>;
  allowsBlanks: boolean;
}): ReactElement {
  const {t} = useTranslation(['editor', 'common']);
  const [isDeleting, setIsDeleting] = useState(false);
  const body = narrowField(field);
  if (!body) {
    return (
      <>
        <AddButton label={t('body.add')} onPress={() => field.setValue(EMPTY_BODY)} />
        <FieldError field={field} />
      </>
    );
  }
  const hasBlankButtons = allowsBlanks && body.value.style !== 'comparison';
  const ContentEditor = hasRows(body.value.style) ? RowsEditor : LinesEditor;
  return (
    <>
      <SectionHeading
        title={t('body.title')}
        action={{label: t('common:actions.remove'), onPress: () => setIsDeleting(true)}}
      />
      <SelectEditor
        field={getField(body, 'style')}
        label={t('body.style')}
        values={STYLES}
        formatValue={style => t(`body.styles.${style}`)}
        onChange={style =>
          style !== body.value.style && body.setValue(changeBodyLayout(body.value, style))
        }
      />
      <TextEditor field={getField(body, 'title')} label={t('heading')} />
      {hasBlankButtons && (
        <Text variant="caption" color="textSecondary">
          {t('body.blankHint')}
        </Text>
      )}
      <ContentEditor field={body} Editor={hasBlankButtons ? BlankTextEditor : TextEditor} />
      <FieldError field={field} />
      {isDeleting && (
        <DeleteDialog
          name={t('body.title')}
          onConfirm={() => field.setValue(null)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}

function LinesEditor({field, Editor}: ContentProps) {
  const {t} = useTranslation('editor', {keyPrefix: 'body'});
  const lines = getField(field, 'lines');
  if (field.value.style === 'comparison') {
    return listFields(lines).map((line, index) => (
      <Editor key={line.path} field={line} label={t('quantity', {letter: formatLetter(index)})} />
    ));
  }
  return (
    <TextListEditor
      field={lines}
      Editor={Editor}
      size="sentence"
      addLabel={t('addLine')}
      formatEntryLabel={index => t('line', {number: index + 1})}
    />
  );
}

function RowsEditor({field, Editor}: ContentProps) {
  const {t} = useTranslation('editor', {keyPrefix: 'body'});
  const {style} = field.value;
  const rows = getField(field, 'rows');
  const columnCount = rows.value[0]?.length ?? 2;

  function formatCellLabel(index: number) {
    return style === 'form' || style === 'posts'
      ? t(`cells.${style}.${index === 0 ? 'first' : 'second'}`)
      : t('column', {number: index + 1});
  }

  return (
    <>
      {style === 'table' && (
        <SegmentedControl
          label={t('columns')}
          options={[2, 3].map(value => ({value, label: t('columnCount', {number: value})}))}
          value={columnCount}
          onChange={count => field.setValue(changeBodyLayout(field.value, style, count))}
        />
      )}
      {listFields(rows).map((row, rowIndex) => (
        <EntryCard
          key={row.path}
          title={
            style === 'table' && rowIndex === 0 ? t('header') : t('row', {number: rowIndex + 1})
          }
          onRemove={() => rows.setValue(removeEntry(rows.value, rowIndex))}
        >
          {listFields(row).map((cell, index) => (
            <Editor
              key={cell.path}
              isLabelHidden
              field={cell}
              label={formatCellLabel(index)}
              size={style === 'posts' && index > 0 ? 'paragraph' : 'line'}
            />
          ))}
          <FieldError field={row} />
        </EntryCard>
      ))}
      <FieldError field={rows} />
      <AddButton
        label={t('addRow')}
        onPress={() => rows.setValue([...rows.value, Array<string>(columnCount).fill('')])}
      />
    </>
  );
}

function BlankTextEditor({field, trailing, ...props}: TextEditorProps) {
  const {t} = useTranslation('editor');
  const cursorIndexRef = useRef(Infinity);
  const text = convertMarkersToSymbols(field.value ?? '');
  const storeText = (newText: string) => field.setValue(convertSymbolsToMarkers(newText));
  const isMultiline = (props.size ?? 'line') !== 'line';

  function insertBlank() {
    storeText(insertBlankSymbol(text, cursorIndexRef.current));
  }

  return (
    <TextEditor
      {...props}
      field={field}
      value={text}
      onChangeText={storeText}
      onSelectionChange={({nativeEvent}) => (cursorIndexRef.current = nativeEvent.selection.end)}
      trailing={
        <Row style={isMultiline && styles.stackedButtons}>
          <IconButton
            variant="soft"
            icon={TextCursorInput}
            label={t('body.insertBlank', {name: props.label})}
            onPress={insertBlank}
          />
          {trailing}
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  stackedButtons: {flexDirection: 'column', paddingTop: spacing.xs},
});
