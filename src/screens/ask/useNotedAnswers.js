import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { areAnswersExpired, buildReportPrefill } from '../../assistant/answers';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { clearNotedAnswers } from '../../stores/assistant';

/** The staff's answers to the assistant's questions, and their transfer to Add Experience. */
export function useNotedAnswers({ venueId, venueName, draft, updateDraft, questions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const [isNoting, setIsNoting] = useState(false);
  const { answers } = draft;

  const clearAnswers = () => clearNotedAnswers(venueId);

  function startNoting() {
    if (areAnswersExpired(draft.answeredAt)) clearAnswers();
    setIsNoting(true);
  }

  function openReportForm() {
    const prefill = buildReportPrefill(questions, answers, (question, answer) =>
      t('ask.answers.commentLine', { question, answer: t(`guidance.answer.${answer}`) }),
    );
    if (venueId) {
      navigation.navigate('AddExperience', { venueId, venueName, prefill });
      return;
    }
    navigation.navigate('ChooseVenue', { prefill });
    setIsNoting(false);
  }

  return {
    isNoting,
    answers,
    hasAnswers: questions.some(({ id }) => answers[id]),
    startNoting,
    stopNoting: () => setIsNoting(false),
    setAnswer: (questionId, answer) =>
      updateDraft({ answers: { ...answers, [questionId]: answer }, answeredAt: Date.now() }),
    clearAnswers,
    addToReport: () => requireSignIn(openReportForm),
  };
}
