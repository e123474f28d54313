import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { showToast } from '../../utils/toast';

/** The message omits the level, which would outlive its cautions; the linked page shows both. */
export function ShareButton({ venue: { name, shareUrl } }) {
  const { t } = useTranslation();

  const shareVenue = async () => {
    try {
      await Share.share({ message: t('venue.share.message', { name, url: shareUrl }) });
    } catch {
      await Clipboard.setStringAsync(shareUrl);
      showToast({ message: t('venue.share.copied') });
    }
  };

  return (
    <IconButton
      icon="share-variant-outline"
      label={t('venue.share.action')}
      disabled={!shareUrl}
      onPress={shareVenue}
    />
  );
}
