import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchQuestions } from '../api/assist';
import { getCountryLanguage } from '../assistant/phrases';
import { selectQuestions, TOPICS } from '../assistant/questions';
import { selectDraft, useAssistantStore } from '../stores/assistant';

import { useOriginCountry } from './useOriginCountry';

/**
 * Returns the stored draft of a venue and its questions. The questions never wait for the network:
 * templates stand in until `POST /assist` responds, and remain if it fails. The format and the
 * user's own question are applied on the device, so changing them sends no request.
 *
 * @param {string | null} venueId Null on the Ask tab.
 * @param {object} [venue] Undefined until it has loaded.
 */
export function useAssistant(venueId, venue) {
  const userLanguage = useTranslation().i18n.language;
  const draft = useAssistantStore((state) => selectDraft(state, venueId));
  const updateDraft = useAssistantStore((state) => state.updateDraft);

  const originCountryCode = useOriginCountry({ enabled: venueId === null });
  const countryCode = venue?.countryCode ?? originCountryCode;
  const language =
    draft.language ?? (venue || countryCode ? getCountryLanguage(countryCode) : userLanguage);
  const topics = TOPICS.filter((topic) => draft.topics.includes(topic));
  const parameters = { topics, language, userLanguage };

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['assist', venueId, parameters],
    queryFn: async ({ signal }) => ({
      ...parameters,
      questions: await fetchQuestions({ ...parameters, venueId }, signal),
    }),
    enabled: topics.length > 0,
  });

  useEffect(() => {
    if (data) updateDraft(venueId, { serverResult: data });
  }, [data, updateDraft, venueId]);

  return {
    draft,
    updateDraft: (changes) => updateDraft(venueId, changes),
    language,
    questions: selectQuestions({
      ...draft,
      language,
      userLanguage,
      venue,
      serverResult: data ?? draft.serverResult,
    }),
    isFetching,
    error: isFetching ? null : error,
    retry: () => refetch(),
  };
}
