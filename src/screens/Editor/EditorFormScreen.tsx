import Trash from 'lucide-react-native/icons/trash';
import {type ComponentType, type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../api/types';
import {Button} from '../../components/atoms/Button';
import {IconButton} from '../../components/atoms/IconButton';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import type {RootScreenProps} from '../../navigation/types';
import {DeleteDialog} from './components/DeleteDialog';
import {PreviewButton} from './components/PreviewButton';
import {FormContext} from './fields/FormContext';
import {FormScreen} from './fields/FormScreen';
import {CriterionForm} from './forms/CriterionForm';
import {FigureForm} from './forms/FigureForm';
import {LessonBlockForm} from './forms/LessonBlockForm';
import {LineForm} from './forms/LineForm';
import {PartForm} from './forms/PartForm';
import {PassageForm} from './forms/PassageForm';
import {QuestionForm} from './forms/QuestionForm';
import {SectionForm} from './forms/SectionForm';
import {ShapeForm} from './forms/ShapeForm';
import {TrackForm} from './forms/TrackForm';
import {WordsForm} from './forms/WordsForm';
import {useDraft} from './hooks/useDraft';
import {type Field, findField, getAncestorPath, removeEntry} from './model/field';
import {formatFormTitle, type FormLocation, listForms} from './model/formPaths';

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

function deleteFormValue(root: Field<Schemas['ItemDocument']>, {path, index}: FormLocation) {
  if (index === undefined) {
    findField<unknown>(root, path)?.setValue(null);
  } else {
    const list = findField<unknown[]>(root, getAncestorPath(path, 1));
    list?.updateValue(entries => removeEntry(entries, index));
  }
}

/** Edits the part of an item's document at `path`. */
export function EditorFormScreen({route, navigation}: RootScreenProps<'EditorForm'>): ReactElement {
  const {itemId, path, revealTarget} = route.params;
  const {t} = useTranslation(['editor', 'common']);
  const {root} = useDraft(itemId);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [deletion, setDeletion] = useState<'none' | 'requested' | 'done'>('none');
  const field = root && findField<unknown>(root, path);
  const form = listForms(path).at(-1);
  // An effect, so that an `UploadGuard` in the deleted form has unmounted first.
  useEffect(() => {
    if (deletion === 'done') {
      navigation.goBack();
    }
  }, [deletion, navigation]);

  // After a deletion, `path` names the next entry while this screen slides away.
  if (!root || !field || !form || deletion === 'done') {
    return <FormScreen />;
  }
  const title = formatFormTitle(form);
  const Form = FORMS_BY_NAME[form.name] as ComponentType<{field: unknown}>;

  const deleteField = () => {
    setDeletion('done');
    deleteFormValue(root, form);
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
