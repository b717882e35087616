import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

import {Icon} from '../../../components/atoms/Icon';
import {Text} from '../../../components/atoms/Text';
import {SectionHeading} from '../../../components/molecules/SectionHeading';
import {createStyles} from '../../../theme/createStyles';
import {formatLetter} from '../../../utils/formatLetter';
import {EntryCard} from '../fields/EntryCard';
import {FieldError} from '../fields/FormScreen';
import {TextListEditor} from '../fields/TextListEditor';
import {listCorrectIndexes, removeOption, toggleCorrectOption} from '../model/answerKeys';
import {type Field, getField, listFields} from '../model/field';
import {type QuestionFieldProps, SolutionFields} from './SolutionFields';

export function ChoiceAnswers({field}: QuestionFieldProps): ReactElement {
  const {t} = useTranslation('editor', {keyPrefix: 'options'});
  const question = field.value;
  const correctIndexes = listCorrectIndexes(question);
  return (
    <>
      <SectionHeading title={t('title')} />
      <OptionListEditor
        field={getField(field, 'options')}
        hint={t(question.type === 'mcq' ? 'singleHint' : 'multipleHint')}
        answerKey={{
          role: question.type === 'mcq' ? 'radio' : 'checkbox',
          correctIndexes,
          onToggle: index => field.setValue(toggleCorrectOption(question, index)),
        }}
        onRemove={index => field.setValue(removeOption(question, index))}
      />
      <AnswerKeyErrors field={field} />
      <FieldError field={getField(field, 'selectionCount')} />
      {question.solutions.length === 1 ? (
        <SolutionFields field={field} index={0} />
      ) : (
        correctIndexes.map((optionIndex, index) => (
          <EntryCard key={optionIndex} title={t('entry', {letter: formatLetter(optionIndex)})}>
            <SolutionFields field={field} index={index} />
          </EntryCard>
        ))
      )}
    </>
  );
}

export function AnswerKeyErrors({field}: QuestionFieldProps): ReactElement[] {
  return listFields(getField(field, 'solutions')).map(solution => (
    <FieldError key={solution.path} field={getField(solution, 'answerKey')} />
  ));
}

interface AnswerKey {
  role: 'radio' | 'checkbox';
  correctIndexes: number[];
  onToggle: (index: number) => void;
}

interface OptionListEditorProps {
  field: Field<string[]>;
  hint?: string;
  /** Puts a button that marks it as correct before each option. */
  answerKey?: AnswerKey;
  onRemove: (index: number) => void;
}

export function OptionListEditor({answerKey, ...listProps}: OptionListEditorProps): ReactElement {
  const {t} = useTranslation('editor', {keyPrefix: 'options'});
  return (
    <TextListEditor
      {...listProps}
      addLabel={t('add')}
      formatEntryLabel={index => t('entry', {letter: formatLetter(index)})}
      renderLeading={answerKey && (index => <AnswerKeyToggle {...answerKey} index={index} />)}
    />
  );
}

function AnswerKeyToggle({role, correctIndexes, onToggle, index}: AnswerKey & {index: number}) {
  const {t} = useTranslation('editor');
  const styles = useStyles();
  const isCorrect = correctIndexes.includes(index);
  const letter = formatLetter(index);
  return (
    <Pressable
      role={role}
      aria-label={t('options.isCorrect', {letter})}
      aria-checked={isCorrect}
      onPress={() => onToggle(index)}
      style={({pressed}) => [styles.toggle, isCorrect && styles.correct, pressed && styles.pressed]}
    >
      {isCorrect ? <Icon icon={Check} color="onAccent" /> : <Text variant="label">{letter}</Text>}
    </Pressable>
  );
}

const useStyles = createStyles(({colors, opacities, radii, sizes}) => ({
  toggle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginTop: (sizes.field - sizes.touchTarget) / 2,
    borderRadius: radii.capsule,
    backgroundColor: colors.track,
  },
  correct: {backgroundColor: colors.accent},
  pressed: {opacity: opacities.pressed},
}));
