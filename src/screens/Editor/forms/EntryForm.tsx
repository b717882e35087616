import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {SectionHeading} from '../../../components/molecules/SectionHeading';
import {systemFonts} from '../../../theme/typography';
import {LANGUAGES} from '../../../utils/profileOptions';
import {SelectEditor} from '../fields/ChoiceEditors';
import {TextEditor} from '../fields/TextEditor';
import {TextListEditor} from '../fields/TextListEditor';
import {type Field, getField} from '../model/field';

export function EntryForm({field}: {field: Field<Schemas['LexiconEntryDocument']>}): ReactElement {
  const {t} = useTranslation(['editor', 'common']);
  return (
    <>
      <TextEditor field={getField(field, 'word')} label={t('entry.word')} autoCapitalize="none" />
      <SelectEditor
        field={getField(field, 'partOfSpeech')}
        label={t('entry.partOfSpeech')}
        values={['noun', 'verb', 'adjective', 'adverb', 'phrase']}
        formatValue={value => t(`common:partOfSpeech.${value}`)}
      />
      <TextEditor
        field={getField(field, 'definition')}
        label={t('entry.definition')}
        size="sentence"
      />
      <TextEditor
        isNullable
        field={getField(field, 'ipa')}
        label={t('entry.ipa')}
        hint={t('entry.ipaHint')}
        autoCapitalize="none"
        style={systemFonts.regular}
      />
      <SectionHeading title={t('entry.translations')} />
      {LANGUAGES.map(language => (
        <TextEditor
          key={language}
          field={getField(getField(field, 'translations'), language)}
          label={t(`common:language.${language}`)}
          autoCapitalize="none"
          style={systemFonts.regular}
        />
      ))}
      <SectionHeading title={t('entry.examples')} />
      <TextListEditor
        field={getField(field, 'examples')}
        hint={t('entry.examplesHint')}
        size="sentence"
        addLabel={t('entry.addExample')}
        formatEntryLabel={index => t('entry.example', {number: index + 1})}
      />
    </>
  );
}
