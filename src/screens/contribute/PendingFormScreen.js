import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonList } from '../../components/SkeletonList';
import { getErrorMessage } from '../../utils/errors';

/** The loading or error state of the query that a form takes its values from. */
export function PendingFormScreen({ title, query: { error, refetch } }) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader leading="close" title={title} />}>
      {error ? (
        <ErrorState
          message={getErrorMessage(error, t)}
          onRetry={error.kind === 'refused' ? undefined : refetch}
        />
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}
