import { PHRASES, QUESTION_TEMPLATES } from './phrases';

/** @typedef {import('../api/assist').AssistQuestion} AssistQuestion */

/**
 * A response of `POST /assist`, with the parameters that produced it.
 *
 * @typedef {object} ServerResult
 * @property {string[]} topics
 * @property {string} language
 * @property {string} userLanguage
 * @property {AssistQuestion[]} questions
 */

export const CUSTOM_TOPIC = 'custom';
export const TOPICS = ['fryers', 'prep_areas', 'ingredients', 'sauces', 'staff_training'];

function isApplicable({ venueTags, requiresClaim }, venue) {
  if (!venueTags) return !requiresClaim;
  return (
    Boolean(venue) && [venue.category, ...venue.cuisines].some((tag) => venueTags.includes(tag))
  );
}

/**
 * Returns the built-in questions. They follow the cuisine of `venue`, but not its reports.
 *
 * @returns {AssistQuestion[]}
 */
export function buildTemplateQuestions({ topics, language, userLanguage, venue }) {
  return QUESTION_TEMPLATES.filter(
    (template) => topics.includes(template.topic) && isApplicable(template, venue),
  ).map(({ id, topic, reportField = null, venueTags }) => ({
    id,
    topic,
    text: PHRASES[language].questions[id],
    translation: language === userLanguage ? null : PHRASES[userLanguage].questions[id],
    reportField,
    reason: venueTags ? 'cuisine' : null,
  }));
}

function buildCustomQuestions({ topics, customText }) {
  const text = customText.trim();
  if (!topics.includes(CUSTOM_TOPIC) || !text) return [];
  const id = CUSTOM_TOPIC;
  return [{ id, topic: CUSTOM_TOPIC, text, translation: null, reportField: null, reason: null }];
}

/**
 * Returns the questions to show: the server's for the topics that `serverResult` covers, then
 * templates for the other topics, then the user's own question.
 *
 * @param {{topics: string[], language: string, userLanguage: string, customText: string,
 *   venue?: object, serverResult: ServerResult | null}} options
 * @returns {AssistQuestion[]}
 */
export function selectQuestions({ serverResult, ...request }) {
  const isUsable =
    serverResult?.language === request.language &&
    serverResult?.userLanguage === request.userLanguage;
  const covered = isUsable ? serverResult : { topics: [], questions: [] };
  const uncoveredTopics = request.topics.filter((topic) => !covered.topics.includes(topic));
  return [
    ...covered.questions.filter(({ topic }) => request.topics.includes(topic)),
    ...buildTemplateQuestions({ ...request, topics: uncoveredTopics }),
    ...buildCustomQuestions(request),
  ];
}

/** Returns the text to copy or share, in the staff's `language`. */
export function formatDraftText({ questions, format, language }) {
  const questionList = questions.map(({ text }, index) => `${index + 1}. ${text}`).join('\n');
  if (format === 'in_person') return questionList;
  const { opening, closing } = PHRASES[language].message;
  return [opening, questionList, closing].join('\n\n');
}
