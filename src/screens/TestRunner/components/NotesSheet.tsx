import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {TextField} from '../../../components/molecules/TextField';
import {BottomSheet} from '../../../components/organisms/BottomSheet';
import {UNASSISTED_INPUT_PROPS} from '../../../components/organisms/question/AnswerInput';
import {useAppDispatch} from '../../../store/hooks';
import {setNotes} from '../../../store/runnerSlice';
import {useRunner} from '../RunnerContext';

const MAX_NOTES_LENGTH = 10_000;

export function NotesSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation('tests', {keyPrefix: 'runner.notes'});
  const {attemptId, session} = useRunner();
  const dispatch = useAppDispatch();
  return (
    <BottomSheet isVisible title={t('title')} onClose={onClose}>
      <TextField
        {...UNASSISTED_INPUT_PROPS}
        label={t('label')}
        isLabelHidden
        placeholder={t('placeholder')}
        hint={t('hint')}
        multiline
        autoFocus={session.notes === ''}
        maxLength={MAX_NOTES_LENGTH}
        style={styles.field}
        value={session.notes}
        onChangeText={notes => dispatch(setNotes({attemptId, notes}))}
      />
    </BottomSheet>
  );
}

// A bounded field scrolls itself, which keeps the caret above the keyboard.
const styles = StyleSheet.create({field: {maxHeight: 160}});
