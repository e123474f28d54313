import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, showErrorToast } from '../../utils/errors';
import { hideToast } from '../../utils/toast';

// These fields are at the top of their forms and cannot take the focus that would reveal them.
const LEADING_FIELDS = ['visitDate', 'mealType', 'category', 'location'];

/**
 * A form whose `submitForm` validates, calls `onSubmit` and shows its failure: beside the field that
 * the server refused, or in a toast with a retry. The values stay in either case.
 * @param {object} options
 * @param {object} options.defaultValues
 * @param {'onChange' | 'onTouched'} options.mode When a field is first validated.
 * @param {(values: object) => Promise<void>} options.onSubmit
 */
export function useContributionForm({ defaultValues, mode, onSubmit }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues, mode });
  const { isDirty, isSubmitting, isSubmitted, errors } = form.formState;
  const scrollRef = useRef(null);
  const isRetryOffered = useRef(false);

  const withdrawRetry = () => {
    if (isRetryOffered.current) hideToast();
    isRetryOffered.current = false;
  };
  // A retry after the form has closed would send what the diner discarded.
  useEffect(() => withdrawRetry, []);

  const scrollToTop = () => scrollRef.current?.scrollTo({ y: 0 });

  const revealErrors = (fieldErrors) => {
    if (LEADING_FIELDS.some((name) => name in fieldErrors)) scrollToTop();
  };

  const showFailure = (error) => {
    const refusedFields = Object.entries(error.fields ?? {}).filter(
      ([name]) => name in defaultValues,
    );
    refusedFields.forEach(([name, [message]]) => {
      const fieldError = {
        message: error.code === 'validation_failed' ? message : getErrorMessage(error, t),
      };
      form.setError(name, fieldError, { shouldFocus: true });
    });
    revealErrors(Object.fromEntries(refusedFields));
    if (refusedFields.length === 0) {
      isRetryOffered.current = true;
      showErrorToast(error, submitForm);
    }
  };

  function submitForm() {
    withdrawRetry();
    return form.handleSubmit((values) => onSubmit(values).catch(showFailure), revealErrors)();
  }

  return {
    control: form.control,
    isDirty,
    isSubmitting,
    hasErrors: isSubmitted && Object.keys(errors).length > 0,
    scrollRef,
    scrollToTop,
    submitForm,
  };
}
