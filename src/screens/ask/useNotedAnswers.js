import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { areAnswersExpired, buildReportPrefill } from '../../assistant/answers';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { clearNotedAnswers } from '../../stores/assistant';

/** The staff's answers to the assistant's questions, and their transfer to Add Experience. */
export function useNotedAnswers({ venueId, venueName, draft, updateDraft, questions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const [isNoting, setIsNoting] = useState(false);
  const stopNoting = () => setIsNoting(false);
  useAndroidBackButton(isNoting, stopNoting);

  // Read at each use, because the screen can stay open for longer than the answers last.
  const getAnswers = () => (areAnswersExpired(draft.answeredAt) ? {} : draft.answers);
  const answers = getAnswers();

  function openReportForm() {
    const prefill = buildReportPrefill(questions, getAnswers(), (question, answer) =>
      t('ask.answers.commentLine', { question, answer: t(`guidance.answer.${answer}`) }),
    );
    if (venueId) {
      navigation.navigate('AddExperience', { venueId, venueName, prefill });
      return;
    }
    navigation.navigate('ChooseVenue', { prefill });
    stopNoting();
  }

  return {
    isNoting,
    answers,
    hasAnswers: questions.some(({ id }) => answers[id]),
    startNoting: () => setIsNoting(true),
    stopNoting,
    setAnswer: (questionId, answer) =>
      updateDraft({ answers: { ...getAnswers(), [questionId]: answer }, answeredAt: Date.now() }),
    clearAnswers: () => clearNotedAnswers(venueId),
    addToReport: () => requireSignIn(openReportForm),
  };
}
