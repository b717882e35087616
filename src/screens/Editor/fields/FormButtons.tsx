import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, type ButtonAction} from '../../../components/atoms/Button';
import {IconButton} from '../../../components/atoms/IconButton';
import {Row} from '../../../components/atoms/Layout';
import {type Field, moveEntry} from '../model/field';

export function AddButton(action: ButtonAction): ReactElement {
  return <Button variant="secondary" size="medium" icon={Plus} {...action} />;
}

export function RemoveButton({name, onPress}: {name: string; onPress: () => void}): ReactElement {
  const {t} = useTranslation('editor');
  return (
    <IconButton
      variant="ghost"
      icon={CircleMinus}
      label={t('actions.remove', {name})}
      onPress={onPress}
    />
  );
}

/** One of the ways to fill a list at once. */
export function SourceButton(action: ButtonAction): ReactElement {
  return <Button variant="soft" size="medium" {...action} />;
}

interface MoveButtonsProps<Entry> {
  list: Field<Entry[]>;
  index: number;
  name: string;
}

/** Moves the entry at `index` by one position. */
export function MoveButtons<Entry>({list, index, name}: MoveButtonsProps<Entry>): ReactElement {
  const {t} = useTranslation('editor');
  const moveTo = (toIndex: number) =>
    list.updateValue(entries => moveEntry(entries, index, toIndex));
  return (
    <Row gap="xs">
      <IconButton
        icon={ChevronUp}
        label={t('actions.moveUp', {name})}
        isDisabled={index === 0}
        onPress={() => moveTo(index - 1)}
      />
      <IconButton
        icon={ChevronDown}
        label={t('actions.moveDown', {name})}
        isDisabled={index === list.value.length - 1}
        onPress={() => moveTo(index + 1)}
      />
    </Row>
  );
}
