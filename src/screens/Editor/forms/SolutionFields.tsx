import TextSearch from 'lucide-react-native/icons/text-search';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {IconButton} from '../../../components/atoms/IconButton';
import {OptionSheet} from '../../../components/organisms/OptionSheet';
import {splitSentences} from '../../../components/organisms/passage/passageText';
import {TextEditor} from '../fields/TextEditor';
import {useQuestionContext} from '../hooks/useQuestionContext';
import {type Field, getField, listFields} from '../model/field';

export interface QuestionFieldProps {
  field: Field<Schemas['QuestionDocument']>;
}

/** The explanation of the solution at `index` and, if there is a text to quote, its evidence. */
export function SolutionFields({
  field,
  index,
}: QuestionFieldProps & {index: number}): ReactElement | null {
  const {t} = useTranslation('editor', {keyPrefix: 'solution'});
  const {part} = useQuestionContext(field.path);
  const [isChoosing, setIsChoosing] = useState(false);
  const solution = listFields(getField(field, 'solutions'))[index];
  if (!solution) {
    return null;
  }
  const evidence = getField(solution, 'evidence');
  const lines = [part?.audio, field.value.audio].flatMap(track => track?.lines ?? []);
  const sourceTexts = [...(part?.passage?.paragraphs ?? []), ...lines.map(line => line.text)];
  const sentences = new Set(
    isChoosing ? sourceTexts.flatMap(splitSentences).map(text => text.trim()) : [],
  );
  return (
    <>
      <TextEditor
        field={getField(solution, 'explanation')}
        label={t('explanation')}
        size="sentence"
      />
      {(sourceTexts.length > 0 || evidence.value !== null) && (
        <TextEditor
          isNullable
          field={evidence}
          label={t('evidence')}
          placeholder={t('evidenceHint')}
          size="sentence"
          trailing={
            sourceTexts.length > 0 && (
              <IconButton
                variant="soft"
                icon={TextSearch}
                label={t('chooseEvidence')}
                onPress={() => setIsChoosing(true)}
              />
            )
          }
        />
      )}
      <OptionSheet
        isVisible={isChoosing}
        label={t('chooseEvidence')}
        options={[...sentences].map(value => ({value, label: value}))}
        value={evidence.value}
        onChange={evidence.setValue}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
