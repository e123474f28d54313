import { toIsoDate } from '../../utils/dates';
import { PRACTICES } from '../../utils/practices';

const mapPractices = (getAnswer) =>
  Object.fromEntries(PRACTICES.map((practice) => [practice, getAnswer(practice)]));

/** Returns the form values for a report, a queued payload or a prefill. Null is unanswered. */
export function toReportValues(source) {
  return {
    visitDate: source.visitDate ?? toIsoDate(new Date()),
    mealType: source.mealType ?? null,
    ...mapPractices((practice) => source[practice] ?? null),
    staffKnowledge: source.staffKnowledge ?? null,
    reaction: source.reaction ?? null,
    items: source.items ?? '',
    comment: source.comment ?? '',
  };
}

/** Returns the request fields for the form values. An unanswered question is `unsure`. */
export function toReportFields(values) {
  return {
    ...values,
    ...mapPractices((practice) => values[practice] ?? 'unsure'),
    items: values.items.trim() || null,
    comment: values.comment.trim(),
  };
}

/** Returns only the values that the diner filled in. */
export function pickAnsweredValues(values) {
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value));
}
