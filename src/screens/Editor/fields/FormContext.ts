import {createContext, useContext} from 'react';

import type {Schemas} from '../../../api/types';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import type {Field} from '../model/field';

interface FormItem {
  itemId: string;
  root: Field<Schemas['ItemDocument']>;
}

export const FormContext = createContext<FormItem | null>(null);

export function useFormItem(): FormItem {
  const item = useContext(FormContext);
  if (item === null) {
    throw new Error('useFormItem was called outside FormContext');
  }
  return item;
}

export function useOpenForm(): (path: string) => void {
  const {itemId} = useFormItem();
  const navigation = useAppNavigation();
  return path => navigation.push('EditorForm', {itemId, path});
}
