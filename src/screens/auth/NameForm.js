import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useDisplayNameForm } from '../../hooks/useDisplayNameForm';

import { FormHeading } from './FormHeading';

export function NameForm({ onDone }) {
  const { t } = useTranslation();
  const { fieldProps, submit, isPending } = useDisplayNameForm({ onSaved: onDone });
  return (
    <>
      <FormHeading title={t('auth.name.title')} message={t('auth.name.message')} />
      <TextField {...fieldProps} />
      <Button label={t('auth.name.submit')} loading={isPending} onPress={submit} />
      <Button variant="text" size="small" label={t('auth.name.skip')} onPress={onDone} />
    </>
  );
}
