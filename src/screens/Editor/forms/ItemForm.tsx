import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {ListGroup} from '../../../components/molecules/ListGroup';
import {SectionHeading} from '../../../components/molecules/SectionHeading';
import {EXAMS} from '../../../utils/exams';
import {SelectEditor, SwitchEditor} from '../fields/ChoiceEditors';
import {FormList} from '../fields/FormList';
import {FieldError} from '../fields/FormScreen';
import {TextEditor} from '../fields/TextEditor';
import {type Field, findField, getField} from '../model/field';
import {PassageRow, TrackRow, WordsRow} from './MaterialRows';
import {QuestionList} from './PartForm';
import {SectionList} from './SectionForm';
import {ThumbnailEditor} from './ThumbnailEditor';

type ItemDocument = Schemas['ItemDocument'];
type Props = {field: Field<ItemDocument>};

const TEST_FORMATS = ['topical', 'sectional', 'short_mock', 'mock', 'level_check'] as const;

export function ItemForm({field}: Props): ReactElement {
  const {t} = useTranslation('editor', {keyPrefix: 'item'});
  return (
    <>
      <TextEditor field={getField(field, 'title')} label={t('title')} />
      {field.value.kind === 'test' ? (
        <SectionList field={getField(field, 'sections')} />
      ) : (
        <MaterialFields field={field} />
      )}
      {field.value.kind === 'tutorial' && <TutorialFields field={field} />}
      <SectionHeading title={t('details')} />
      <TextEditor field={getField(field, 'description')} label={t('description')} size="sentence" />
      <TextEditor field={getField(field, 'topic')} label={t('topic')} hint={t('topicHint')} />
      <CategoryFields field={field} />
      <SectionHeading title={t('access')} />
      <SelectEditor
        field={getField(field, 'tier')}
        label={t('tier')}
        values={['basic', 'full']}
        formatValue={tier => t(`tiers.${tier}`)}
      />
      <SwitchEditor
        field={getField(field, 'isFreeSample')}
        label={t('freeSample')}
        hint={t('freeSampleHint')}
      />
    </>
  );
}

function MaterialFields({field}: Props) {
  const {kind, section} = field.value;
  return section === 'interview' ? null : (
    <>
      <ListGroup>
        {kind === 'clip' && <TrackRow field={getField(field, 'video')} name="video" />}
        {(kind === 'audio' || kind === 'tutorial') && <TrackRow field={getField(field, 'audio')} />}
        {kind === 'passage' ? (
          <PassageRow field={getField(field, 'passage')} />
        ) : (
          <WordsRow field={getField(field, 'words')} name="words" />
        )}
      </ListGroup>
      {kind === 'clip' && <ThumbnailEditor field={getField(field, 'thumbnailKey')} />}
    </>
  );
}

/** A tutorial has one section with one part, so its questions are listed directly. */
function TutorialFields({field}: Props) {
  const sections = getField(field, 'sections');
  const hasOnePart = sections.value.flatMap(({parts}) => parts).length === 1;
  const questions = findField<Schemas['QuestionDocument'][]>(field, 'sections.0.parts.0.questions');
  return (
    <>
      <FormList
        field={getField(field, 'lesson')}
        name="lesson"
        describeEntry={block => ({title: block.heading})}
        onAdd={addBlock => addBlock({heading: '', text: '', points: []})}
      />
      {hasOnePart && questions ? (
        <>
          <QuestionList field={questions} />
          <FieldError field={sections} />
        </>
      ) : (
        <SectionList field={sections} />
      )}
    </>
  );
}

function CategoryFields({field}: Props) {
  const {t} = useTranslation(['editor', 'common']);
  const {kind, section} = field.value;
  const exam = getField(field, 'exam');
  const format = getField(field, 'format');
  const formatProps = {
    field: format,
    label: t('item.format'),
    formatValue: (value: NonNullable<ItemDocument['format']>) => t(`common:format.${value}`),
  };
  if (section === 'interview') {
    return (
      <>
        <SelectEditor
          field={getField(field, 'interviewType')}
          label={t('item.interviewType')}
          values={['visa', 'job', 'phd']}
          formatValue={value => t(`common:goal.${value}`)}
        />
        <SelectEditor
          {...formatProps}
          values={['mock', 'level_check']}
          placeholder={t('common:itemKind.tutorial')}
          onClear={() => format.setValue(null)}
        />
      </>
    );
  }
  return (
    <>
      <SelectEditor
        field={exam}
        label={t('item.exam')}
        values={EXAMS}
        formatValue={value => t(`common:exam.${value}`)}
        placeholder={t('everyGoal')}
        onClear={section === 'vocabulary' ? () => exam.setValue(null) : undefined}
      />
      {kind === 'test' && <SelectEditor {...formatProps} values={TEST_FORMATS} />}
      {kind === 'audio' && <SelectEditor {...formatProps} values={['lecture', 'conversation']} />}
      {kind === 'clip' && (
        <SelectEditor
          field={getField(field, 'genre')}
          label={t('item.genre')}
          values={['cartoon', 'comedy', 'documentary', 'drama']}
          formatValue={value => t(`common:genre.${value}`)}
        />
      )}
    </>
  );
}
