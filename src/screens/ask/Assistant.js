import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CUSTOM_TOPIC } from '../../assistant/questions';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { Disclaimer } from '../../components/venue/Disclaimer';
import { useAssistant } from '../../hooks/useAssistant';
import { useIsLargeText } from '../../hooks/useIsLargeText';

import { AnswerActions } from './AnswerActions';
import { AnswerForm } from './AnswerForm';
import { DraftCard } from './DraftCard';
import { FallbackNotice } from './FallbackNotice';
import { TopicChips } from './TopicChips';
import { useNotedAnswers } from './useNotedAnswers';

const FORMATS = ['in_person', 'message'];

/**
 * @param {object} props
 * @param {string | null} props.venueId Null on the Ask tab.
 * @param {object} [props.venue] Undefined until it has loaded.
 * @param {import('react').ReactNode} [props.header] Fixed above the content.
 * @param {(language: string) => import('react').ReactNode} [props.renderIntroduction]
 */
export function Assistant({ venueId, venue, header, renderIntroduction }) {
  const { t } = useTranslation();
  const { draft, updateDraft, language, questions, isFetching, error, retry } = useAssistant(
    venueId,
    venue,
  );
  const notes = useNotedAnswers({ venueId, venueName: venue?.name, draft, updateDraft, questions });
  const [isTyping, setIsTyping] = useState(false);
  // The field reports no blur when it unmounts.
  if (isTyping && (notes.isNoting || !draft.topics.includes(CUSTOM_TOPIC))) setIsTyping(false);
  const hasQuestions = questions.length > 0;
  const isLargeText = useIsLargeText();
  // With large text, the tab bar or an open keyboard, pinned buttons would leave little room.
  const areActionsPinned = !isLargeText && (notes.isNoting || (venueId !== null && !isTyping));

  const actions = hasQuestions && <AnswerActions notes={notes} />;
  const footer = (
    <>
      <Disclaimer />
      {areActionsPinned && actions}
    </>
  );

  function changeCustomText(customText) {
    // The noted answer belongs to the previous wording.
    updateDraft({ customText, answers: { ...draft.answers, [CUSTOM_TOPIC]: undefined } });
  }

  // The keys reset the scroll position when the mode changes.
  if (notes.isNoting) {
    return (
      <Screen key="answers" header={header} footer={footer}>
        <AnswerForm questions={questions} language={language} notes={notes} />
        {!areActionsPinned && actions}
      </Screen>
    );
  }

  return (
    <Screen key="draft" header={header} footer={footer} keyboardDismissMode="on-drag">
      {renderIntroduction?.(language)}
      <TopicChips topics={draft.topics} onChange={(topics) => updateDraft({ topics })} />
      {draft.topics.includes(CUSTOM_TOPIC) && (
        <TextField
          multiline
          label={t('ask.custom.label')}
          hint={t('ask.custom.hint')}
          value={draft.customText}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          onChangeText={changeCustomText}
          onFocus={() => setIsTyping(true)}
          onBlur={() => setIsTyping(false)}
        />
      )}
      <SegmentedControl
        label={t('ask.format.label')}
        options={FORMATS.map((value) => ({ value, label: t(`ask.format.${value}`) }))}
        value={draft.format}
        onChange={(format) => updateDraft({ format })}
      />
      {/* Without a venue, the templates are the same questions that the server would return. */}
      {venueId && error && <FallbackNotice onRetry={retry} />}
      {hasQuestions ? (
        <DraftCard
          questions={questions}
          format={draft.format}
          language={language}
          isCheckingReports={Boolean(venueId) && isFetching}
          onLanguageChange={(newLanguage) => updateDraft({ language: newLanguage })}
        />
      ) : (
        <EmptyState
          icon="message-question-outline"
          title={t('ask.empty.title')}
          message={t('ask.empty.message')}
        />
      )}
      {!areActionsPinned && actions}
    </Screen>
  );
}
