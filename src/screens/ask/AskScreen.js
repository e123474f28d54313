import { useTranslation } from 'react-i18next';

import { PageTitle } from '../../components/PageTitle';

import { Assistant } from './Assistant';
import { DiningCardLink } from './DiningCardLink';

/** The Ask tab: the assistant without a venue. */
export function AskScreen() {
  const { t } = useTranslation();
  return (
    <Assistant
      venueId={null}
      renderIntroduction={(language) => (
        <>
          <PageTitle overline={t('ask.tab.overline')} title={t('ask.tab.title')} />
          <DiningCardLink language={language} />
        </>
      )}
    />
  );
}
