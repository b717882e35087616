import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Schemas} from '../../../api/types';
import {ListGroup} from '../../../components/molecules/ListGroup';
import {SwitchEditor} from '../fields/ChoiceEditors';
import {ParsedTextEditor, TextEditor} from '../fields/TextEditor';
import {type Field, getField} from '../model/field';
import {WordsRow} from './MaterialRows';

function splitParagraphs(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim())
    .filter(Boolean);
}

export function PassageForm({field}: {field: Field<Schemas['Passage']>}): ReactElement {
  const {t} = useTranslation('editor');
  const paragraphs = getField(field, 'paragraphs');
  return (
    <>
      <TextEditor field={getField(field, 'title')} label={t('heading')} />
      <ParsedTextEditor
        field={paragraphs}
        label={t('body.title')}
        hint={t('passage.textHint')}
        size="paragraph"
        style={styles.passage}
        value={paragraphs.value.join('\n\n')}
        onChangeText={text => paragraphs.setValue(splitParagraphs(text))}
      />
      <ListGroup>
        <WordsRow field={getField(field, 'glosses')} name="glosses" />
      </ListGroup>
      <SwitchEditor
        field={getField(field, 'isLettered')}
        label={t('passage.lettered')}
        hint={t('passage.letteredHint')}
      />
    </>
  );
}

// A fixed height keeps the cursor of a long passage above the keyboard.
const styles = StyleSheet.create({passage: {height: 288}});
