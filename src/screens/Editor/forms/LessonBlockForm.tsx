import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {useFormItem} from '../fields/FormContext';
import {TextEditor} from '../fields/TextEditor';
import {TextListEditor} from '../fields/TextListEditor';
import {type Field, getField} from '../model/field';

export function LessonBlockForm({field}: {field: Field<Schemas['LessonBlock']>}): ReactElement {
  const {t} = useTranslation('editor');
  const isWordTutorial = useFormItem().root.value.section === 'vocabulary';
  return (
    <>
      <TextEditor field={getField(field, 'heading')} label={t('heading')} />
      <TextEditor field={getField(field, 'text')} label={t('body.title')} size="paragraph" />
      <TextListEditor
        field={getField(field, 'points')}
        label={t('lesson.points')}
        hint={isWordTutorial ? t('lesson.correctionHint') : undefined}
        size="sentence"
        addLabel={t('lesson.addPoint')}
        formatEntryLabel={index => t('lesson.point', {number: index + 1})}
      />
    </>
  );
}
