import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFormRules } from './formRules';

/** Registers the field `name` with its rules; returns its `field` props and its error message. */
export function useField(control, name) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules: getFormRules(t)[name] });
  return { ...field, error: fieldState.error?.message };
}
