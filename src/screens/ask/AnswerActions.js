import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';

/** @param {{notes: ReturnType<typeof import('./useNotedAnswers').useNotedAnswers>}} props */
export function AnswerActions({ notes }) {
  const { t } = useTranslation();
  if (!notes.isNoting) {
    return (
      <Button icon="pencil-outline" label={t('ask.answers.start')} onPress={notes.startNoting} />
    );
  }
  return (
    <ButtonRow
      actions={[
        { variant: 'secondary', label: t('common.done'), onPress: notes.stopNoting },
        {
          label: t('ask.answers.addToReport'),
          disabled: !notes.hasAnswers,
          onPress: notes.addToReport,
        },
      ]}
    />
  );
}
