import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Icon} from '../../../components/atoms/Icon';
import {ListRow} from '../../../components/molecules/ListRow';
import {BottomSheet} from '../../../components/organisms/BottomSheet';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {joinDetails} from '../../../utils/joinDetails';
import {useFormItem} from '../fields/FormContext';
import type {RevealTarget} from '../fields/FormScreen';
import {PagedGroup} from '../fields/PagedGroup';
import {findField} from '../model/field';
import {formatFormTitle, listForms} from '../model/formPaths';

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

  function renderError({path, message}: Schemas['FieldError'], index: number) {
    // A tutorial's only section and part have no row in its form.
    const forms = listForms(path).filter(
      form =>
        findField(root, form.path) &&
        (root.value.kind === 'test' || (form.name !== 'sections' && form.name !== 'parts')),
    );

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
        subtitle={joinDetails(...forms.map(formatFormTitle))}
        leading={<Icon icon={CircleAlert} color="error" />}
        onPress={revealField}
      />
    );
  }

  return (
    <BottomSheet
      isVisible
      title={t('problems.title', {count: root.errors.length})}
      onClose={onClose}
    >
      <PagedGroup>{root.errors.map(renderError)}</PagedGroup>
    </BottomSheet>
  );
}
