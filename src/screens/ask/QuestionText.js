import { CUSTOM_TOPIC } from '../../assistant/questions';

import { BilingualText } from './BilingualText';

/** @param {{question: import('../../api/assist').AssistQuestion, language: string}} props */
export function QuestionText({ question, language }) {
  return (
    <BilingualText
      variant="cardTitle"
      text={question.text}
      translation={question.translation}
      language={question.topic === CUSTOM_TOPIC ? undefined : language}
    />
  );
}
