import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { playSuccessHaptic } from '../../utils/haptics';
import { showToast } from '../../utils/toast';

export function DraftActions({ draftText, language }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function copyDraft() {
    try {
      await setStringAsync(draftText);
      playSuccessHaptic();
      showToast({ type: 'success', message: t('ask.copied') });
    } catch {
      showToast({ type: 'error', message: t('ask.copyFailed') });
    }
  }

  async function shareDraft() {
    try {
      await Share.share({ message: draftText });
    } catch {
      showToast({ type: 'error', message: t('ask.shareFailed') });
    }
  }

  return (
    <ChipRow>
      <Chip icon="content-copy" label={t('ask.copy')} onPress={copyDraft} />
      <Chip icon="share-variant-outline" label={t('ask.share')} onPress={shareDraft} />
      <Chip
        icon="card-text-outline"
        label={t('ask.showCard')}
        onPress={() => navigation.navigate('DiningCard', { language })}
      />
    </ChipRow>
  );
}
