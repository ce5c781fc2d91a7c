import { useState } from 'react';
import { validateDraft } from '../domain/validation';

/** Validates a stored draft. Errors appear after the first call to validate, then follow each edit. */
export function useDraftValidation(schema, values) {
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { data, errors } = validateDraft(schema, values);
  return {
    errors: isSubmitted ? errors : {},

    /** Returns the parsed values, or null if they are invalid. */
    validate() {
      setIsSubmitted(data === null);
      return data;
    },
  };
}
