import { useEffect } from 'react';

/** After a long form fails to go through, brings its first faulty field into view. */
export default function useFocusOnFault({ isSubmitting, formik: { submitCount } }) {
  useEffect(() => {
    if (!isSubmitting) document.querySelector('[aria-invalid="true"]')?.focus();
  }, [isSubmitting, submitCount]);
}
