import { useState } from 'react';
import { getErrorMessage } from '../utils/errorMessages';

/**
 * Submits a react-hook-form form and keeps its input when the server refuses it.
 *
 * @param {(values: object) => Promise<unknown>} save
 * @param {Record<string, string>} [fieldsByErrorCode] The field at which to show each refusal.
 * @returns {{submit: () => Promise<void>, errorMessage: string | null}} errorMessage is for a banner.
 */
export function useFormSubmit(form, save, fieldsByErrorCode = {}) {
  const [errorMessage, setErrorMessage] = useState(null);

  const submit = form.handleSubmit(async (values) => {
    setErrorMessage(null);
    try {
      await save(values);
    } catch (error) {
      if (!error.code) console.warn(error);
      const message = getErrorMessage(error);
      const fieldName = fieldsByErrorCode[error.code];
      if (fieldName) form.setError(fieldName, { message }, { shouldFocus: true });
      else setErrorMessage(message);
    }
  });

  return { submit, errorMessage };
}
