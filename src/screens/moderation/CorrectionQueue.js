import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { useOpenCorrections, useResolveCorrection } from '../../hooks/moderation';
import { showErrorToast } from '../../utils/errors';
import { showToast } from '../../utils/toast';

import { ApplyCorrectionDialog } from './ApplyCorrectionDialog';
import { CorrectionCard } from './CorrectionCard';

export function CorrectionQueue() {
  const { t } = useTranslation();
  const query = useOpenCorrections();
  const { mutateAsync, isPending, variables } = useResolveCorrection();
  const [correctionToApply, setCorrectionToApply] = useState(null);

  const dismissCorrection = (correctionId) =>
    mutateAsync({ correctionId, action: 'dismiss' }).then(
      () => showToast({ message: t('moderation.correction.dismissed') }),
      (error) => showErrorToast(error, () => dismissCorrection(correctionId)),
    );

  return (
    <>
      <PagedList
        query={query}
        keyExtractor={(correction) => correction.id}
        renderItem={({ item: correction }) => (
          <CorrectionCard
            correction={correction}
            isDismissing={isPending && variables.correctionId === correction.id}
            onApply={() => setCorrectionToApply(correction)}
            onDismiss={() => dismissCorrection(correction.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="check-all"
            title={t('moderation.empty.corrections.title')}
            message={t('moderation.empty.corrections.message')}
          />
        }
      />
      {correctionToApply && (
        <ApplyCorrectionDialog
          correction={correctionToApply}
          onClose={() => setCorrectionToApply(null)}
        />
      )}
    </>
  );
}
