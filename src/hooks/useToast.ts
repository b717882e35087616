import {createContext, useContext} from 'react';

export type ToastTone = 'success' | 'error' | 'info';

/** Shows `message` in place of any current toast. The default tone is `success`. */
export type ShowToast = (message: string, tone?: ToastTone) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (showToast === null) {
    throw new Error('useToast was called outside ToastProvider');
  }
  return showToast;
}
