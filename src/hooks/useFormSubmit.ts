import type {UseMutationResult} from '@tanstack/react-query';
import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';

import {getErrorCode} from '../api/errors';
import {getErrorMessage} from '../i18n/errorMessages';

/** The field that an API error code refers to, and a `message` that replaces the code's text. */
type FieldErrorsByCode<Values extends FieldValues> = Partial<
  Record<string, {name: FieldPath<Values>; message?: string}>
>;

interface FormSubmit {
  submitForm: () => void;
  isSubmitting: boolean;
  /** The text of a failure that belongs to no field. */
  formError: string | null;
}

/** Validates `form`, sends its values through `mutation` and shows a refusal beside its field. */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  mutation: UseMutationResult<void, Error, Values>,
  {fieldErrors, onSuccess}: {fieldErrors: FieldErrorsByCode<Values>; onSuccess?: () => void},
): FormSubmit {
  function showFieldError(error: Error) {
    const fieldError = fieldErrors[getErrorCode(error)];
    if (fieldError) {
      form.setError(fieldError.name, {message: fieldError.message ?? getErrorMessage(error)});
    }
  }

  const submitForm = form.handleSubmit(values => {
    if (!mutation.isPending) {
      mutation.mutate(values, {onSuccess, onError: showFieldError});
    }
  });
  const hasFormError = mutation.isError && !fieldErrors[getErrorCode(mutation.error)];

  return {
    submitForm: () => void submitForm(),
    isSubmitting: mutation.isPending,
    formError: hasFormError ? getErrorMessage(mutation.error) : null,
  };
}
