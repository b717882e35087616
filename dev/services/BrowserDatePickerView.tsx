import {format} from 'date-fns/format';
import {parse} from 'date-fns/parse';
import {type ReactElement, useRef} from 'react';

import type {DatePickerViewProps} from '../../src/services/DatePickerView';

const INPUT_BY_MODE = {
  date: {label: 'Date', pattern: 'yyyy-MM-dd'},
  time: {label: 'Time', pattern: 'HH:mm'},
};

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function BrowserDatePickerView(props: DatePickerViewProps): ReactElement | null {
  const {mode, value, minimumDate, maximumDate, onConfirm, onCancel} = props;
  const {label, pattern} = INPUT_BY_MODE[mode];
  const inputRef = useRef<HTMLInputElement>(null);
  if (!props.isVisible) {
    return null;
  }

  return (
    <dialog ref={openDialog} aria-label={`${label} picker`} onCancel={onCancel}>
      <form action={() => onConfirm(parse(inputRef.current?.value ?? '', pattern, value))}>
        <input
          ref={inputRef}
          type={mode}
          aria-label={label}
          required
          defaultValue={format(value, pattern)}
          min={minimumDate && format(minimumDate, pattern)}
          max={maximumDate && format(maximumDate, pattern)}
        />
        <button type="button" onClick={onCancel}>
          {props.cancelLabel}
        </button>
        <button type="submit">{props.confirmLabel}</button>
      </form>
    </dialog>
  );
}
