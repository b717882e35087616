import Trash from 'lucide-react-native/icons/trash';
import {type ComponentType, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/atoms/Button';
import {IconButton} from '../../components/atoms/IconButton';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import type {RootScreenProps} from '../../navigation/types';
import {DeleteDialog} from './components/DeleteDialog';
import {PreviewButton} from './components/PreviewButton';
import {FormContext} from './fields/FormContext';
import {FormScreen} from './fields/FormScreen';
import {FigureForm} from './forms/FigureForm';
import {LineForm} from './forms/LineForm';
import {CriterionForm} from './forms/OpenAnswers';
import {PartForm} from './forms/PartForm';
import {QuestionForm} from './forms/QuestionForm';
import {SectionForm} from './forms/SectionForm';
import {ShapeForm} from './forms/ShapeForm';
import {LessonBlockForm, PassageForm} from './forms/TextForms';
import {TrackForm} from './forms/TrackForm';
import {WordsForm} from './forms/WordsForm';
import {useDraft} from './hooks/useDraft';
import {findField, getAncestorPath, removeEntry} from './model/field';
import {formatFormTitle, listForms} from './model/formPaths';

const FORMS_BY_NAME = {
  sections: SectionForm,
  parts: PartForm,
  questions: QuestionForm,
  lesson: LessonBlockForm,
  rubricCriteria: CriterionForm,
  shapes: ShapeForm,
  lines: LineForm,
  passage: PassageForm,
  figure: FigureForm,
  audio: TrackForm,
  video: TrackForm,
  sampleAudio: TrackForm,
  followUpAudio: TrackForm,
  words: WordsForm,
  glosses: WordsForm,
};

/** Edits the part of an item's document at `path`. */
export function EditorFormScreen({route, navigation}: RootScreenProps<'EditorForm'>): ReactElement {
  const {itemId, path, revealTarget} = route.params;
  const {t} = useTranslation(['editor', 'common']);
  const {root} = useDraft(itemId);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [deletion, setDeletion] = useState<'none' | 'requested' | 'done'>('none');
  const field = root && findField<unknown>(root, path);
  const form = listForms(path).at(-1);
  // After a deletion, `path` names the next entry while this screen slides away.
  if (!root || !field || !form || deletion === 'done') {
    return <FormScreen />;
  }
  const title = formatFormTitle(form);
  const Form = FORMS_BY_NAME[form.name] as ComponentType<{field: unknown}>;

  const deleteField = () => {
    const {index} = form;
    setDeletion('done');
    navigation.goBack();
    if (index === undefined) {
      field.setValue(null);
    } else {
      const list = findField<unknown[]>(root, getAncestorPath(path, 1));
      list?.updateValue(entries => removeEntry(entries, index));
    }
  };

  const actions = (
    <>
      {(form.name === 'questions' || form.name === 'parts') && <PreviewButton path={path} />}
      {!Array.isArray(field.value) && (
        <IconButton
          icon={Trash}
          label={t('actions.delete', {name: title})}
          onPress={() => setDeletion('requested')}
        />
      )}
    </>
  );
  const footer = <Button label={t('common:actions.done')} onPress={navigation.goBack} />;
  return (
    <FormContext value={{itemId, root}}>
      <FormScreen
        title={title}
        revealTarget={revealTarget}
        actions={actions}
        footer={!isKeyboardVisible && footer}
      >
        <Form field={field} />
      </FormScreen>
      {deletion === 'requested' && (
        <DeleteDialog name={title} onConfirm={deleteField} onClose={() => setDeletion('none')} />
      )}
    </FormContext>
  );
}
