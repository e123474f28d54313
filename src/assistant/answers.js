const ANSWER_LIFETIME_MS = 24 * 60 * 60 * 1000;

/** Answers from an earlier visit must not fill the report of a later one. */
export function areAnswersExpired(answeredAt) {
  return answeredAt !== null && Date.now() - answeredAt > ANSWER_LIFETIME_MS;
}

/**
 * Returns the report fields that the noted `answers` fill. An unanswered question fills nothing.
 * An answer with no report field of its own becomes a line of the comment.
 *
 * @param {import('../api/assist').AssistQuestion[]} questions
 * @param {Record<string, 'yes' | 'no' | 'unsure'>} answers By question id.
 * @param {(questionText: string, answer: string) => string} formatCommentLine
 */
export function buildReportPrefill(questions, answers, formatCommentLine) {
  const prefill = {};
  const commentLines = [];
  for (const { id, text, translation, reportField } of questions) {
    if (!answers[id]) continue;
    if (reportField) prefill[reportField] = answers[id];
    else commentLines.push(formatCommentLine(translation ?? text, answers[id]));
  }
  return commentLines.length > 0 ? { ...prefill, comment: commentLines.join('\n') } : prefill;
}
