import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useIsAligning} from '../../../api/editorMedia';
import {Icon} from '../../../components/atoms/Icon';
import {ListRow} from '../../../components/molecules/ListRow';
import {Notice} from '../../../components/molecules/Notice';
import {BottomSheet} from '../../../components/organisms/BottomSheet';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useFormItem} from '../fields/FormContext';
import type {RevealTarget} from '../fields/FormScreen';
import {PagedGroup} from '../fields/PagedGroup';
import {formatLocation, listProblems, listReachableForms, type Problem} from '../model/problems';

interface ProblemsSheetProps {
  /** Called for a field of the item's own form. */
  onReveal: (target: RevealTarget) => void;
  onClose: () => void;
}

/** Lists what prevents publishing. Each row opens the form that holds its field. */
export function ProblemsSheet({onReveal, onClose}: ProblemsSheetProps): ReactElement {
  const {t} = useTranslation('editor');
  const navigation = useAppNavigation();
  const {itemId, root} = useFormItem();
  const isAligning = useIsAligning();
  const problems = listProblems(root.errors);

  function renderProblem({path, message, repeatCount}: Problem, index: number) {
    const forms = listReachableForms(root, path);
    const location = formatLocation(root.value, forms);

    function revealField() {
      const form = forms.at(-1);
      onClose();
      if (form) {
        navigation.push('EditorForm', {itemId, path: form.path, revealTarget: {path}});
      } else {
        onReveal({path});
      }
    }

    return (
      <ListRow
        key={index}
        title={message}
        subtitle={
          repeatCount > 0 ? t('problems.repeated', {location, count: repeatCount}) : location
        }
        leading={<Icon icon={CircleAlert} color="error" />}
        onPress={revealField}
      />
    );
  }

  return (
    <BottomSheet isVisible title={t('problems.title', {count: problems.length})} onClose={onClose}>
      {isAligning && <Notice message={t('problems.aligning')} />}
      <PagedGroup>{problems.map(renderProblem)}</PagedGroup>
    </BottomSheet>
  );
}
