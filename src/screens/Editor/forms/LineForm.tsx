import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {PlayButton} from '../../../components/molecules/PlayButton';
import {FieldRow} from '../fields/FieldRow';
import {useFormItem} from '../fields/FormContext';
import {NumberEditor} from '../fields/NumberEditor';
import {TextEditor} from '../fields/TextEditor';
import {useDraftMediaUri} from '../hooks/useDraftMediaUri';
import {type Field, findField, getAncestorPath, getField} from '../model/field';

export function LineForm({field}: {field: Field<Schemas['TrackLine']>}): ReactElement {
  const {t} = useTranslation('editor', {keyPrefix: 'line'});
  const track = findField<Schemas['Track']>(useFormItem().root, getAncestorPath(field.path, 2));
  const mediaKey = track?.value.mediaKey ?? null;
  const media = useDraftMediaUri(mediaKey);
  const {startMs, endMs} = field.value;
  return (
    <>
      <TextEditor field={getField(field, 'speaker')} label={t('speaker')} autoCapitalize="words" />
      <TextEditor field={getField(field, 'text')} label={t('text')} size="paragraph" />
      <FieldRow>
        <NumberEditor field={getField(field, 'startMs')} format="seconds" label={t('start')} />
        <NumberEditor field={getField(field, 'endMs')} format="seconds" label={t('end')} />
      </FieldRow>
      {mediaKey !== null && startMs !== null && endMs !== null && (
        <PlayButton
          {...media}
          variant="soft"
          size="medium"
          label={t('play')}
          text={t('play')}
          range={{startMs, endMs}}
        />
      )}
    </>
  );
}
