import Eye from 'lucide-react-native/icons/eye';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../../components/atoms/IconButton';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useFormItem} from '../fields/FormContext';

/** Opens the preview at the first question at or under `path`. */
export function PreviewButton({path}: {path?: string}): ReactElement {
  const {t} = useTranslation('editor');
  const navigation = useAppNavigation();
  const {itemId} = useFormItem();
  return (
    <IconButton
      icon={Eye}
      label={t('actions.preview')}
      onPress={() => navigation.navigate('EditorPreview', {itemId, path})}
    />
  );
}
