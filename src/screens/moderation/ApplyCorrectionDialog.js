import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { LocationPreview } from '../../components/venue/LocationPreview';
import { useResolveCorrection } from '../../hooks/moderation';
import { showToast } from '../../utils/toast';
import { CORRECTION_ICONS } from '../../utils/venueOptions';

/** @param {{correction: import('../../api/corrections').Correction, onClose: () => void}} props */
export function ApplyCorrectionDialog({
  correction: { id, kind, venue, duplicateOf, changes },
  onClose,
}) {
  const { t } = useTranslation();
  const mutation = useResolveCorrection();
  const { lat = venue.lat, lng = venue.lng } = changes;

  const finishCorrection = () => {
    onClose();
    showToast({ message: t('moderation.correction.applied') });
  };

  return (
    <ConfirmDialog
      icon={CORRECTION_ICONS[kind]}
      isDestructive={kind !== 'wrong_details'}
      title={t(`moderation.correction.${kind}.confirmTitle`)}
      message={t(`moderation.correction.${kind}.confirmMessage`, {
        name: venue.name,
        survivor: duplicateOf?.name,
      })}
      confirmLabel={t('moderation.correction.confirm')}
      mutation={mutation}
      onConfirm={() =>
        mutation.mutate({ correctionId: id, action: 'apply' }, { onSuccess: finishCorrection })
      }
      onClose={onClose}
    >
      {(lat !== venue.lat || lng !== venue.lng) && <LocationPreview lat={lat} lng={lng} />}
    </ConfirmDialog>
  );
}
