import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {ListGroup} from '../../../components/molecules/ListGroup';
import {SectionHeading} from '../../../components/molecules/SectionHeading';
import {TextEditor} from '../fields/TextEditor';
import {TextListEditor} from '../fields/TextListEditor';
import {type Field, getField} from '../model/field';
import {TrackRow} from './MaterialRows';

export function CriterionForm({field}: {field: Field<Schemas['RubricCriterion']>}): ReactElement {
  const {t} = useTranslation('editor', {keyPrefix: 'criterion'});
  return (
    <>
      <TextEditor field={getField(field, 'label')} label={t('label')} hint={t('labelHint')} />
      <TextEditor
        field={getField(field, 'followUp')}
        label={t('followUp')}
        hint={t('followUpHint')}
        size="sentence"
      />
      <ListGroup>
        <TrackRow field={getField(field, 'followUpAudio')} name="followUpAudio" />
      </ListGroup>
      <SectionHeading title={t('cues')} />
      <TextListEditor
        field={getField(field, 'cues')}
        hint={t('cuesHint')}
        addLabel={t('addCue')}
        formatEntryLabel={index => t('cue', {number: index + 1})}
      />
    </>
  );
}
