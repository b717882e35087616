import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {SelectProps} from '../../molecules/selectOption';
import {OptionSheet} from '../OptionSheet';
import {getBlankStatus} from './answerStatus';
import {BlankSlot} from './BlankSlot';

export type BlankSelectProps = SelectProps<number> & {
  marker?: string;
  /** Undefined outside a review. */
  isCorrect: boolean | undefined;
};

/** A blank that opens a sheet of options, or shows the reviewed choice. */
export function BlankSelect({marker, isCorrect, ...selectProps}: BlankSelectProps): ReactElement {
  const {t} = useTranslation('tests');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const text = selectProps.options.find(option => option.value === selectProps.value)?.label;
  const isEditable = isCorrect === undefined;
  const action = {
    label: `${selectProps.label}: ${text ?? t('status.unanswered')}`,
    icon: ChevronDown,
    onPress: () => setIsSheetVisible(true),
  };
  return (
    <>
      <BlankSlot
        status={getBlankStatus(text !== undefined, isCorrect)}
        marker={marker}
        text={text}
        placeholder={t(isEditable ? 'question.choose' : 'status.unanswered')}
        action={isEditable ? action : undefined}
      />
      <OptionSheet
        {...selectProps}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
