import { buildTemplateQuestions } from '../../../src/assistant/questions';

/** Returns the templates. A question whose tally has both yes and no comes first, as disputed. */
export function registerRoutes(router, state) {
  router.post('/assist', (request, response) => {
    const { venueId, topics, language, userLanguage } = request.body;
    const venue = state.venues.find(({ id }) => id === venueId);
    const isDisputed = ({ reportField }) =>
      venue?.tallies[reportField]?.yes > 0 && venue.tallies[reportField].no > 0;

    const templates = buildTemplateQuestions({ topics, language, userLanguage, venue });
    const questions = [
      ...templates.filter(isDisputed).map((question) => ({ ...question, reason: 'disputed' })),
      ...templates.filter((question) => !isDisputed(question)),
    ];
    response.json({ language, questions, draftText: questions.map(({ text }) => text).join('\n') });
  });
}
