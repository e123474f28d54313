import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';

import { CARD_VARIANTS } from '../../assistant/diningCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAssistantStore } from '../../stores/assistant';

import { DiningCard } from './DiningCard';
import { StaffLanguagePicker } from './StaffLanguagePicker';
import { TranslationNotice } from './TranslationNotice';

export function DiningCardScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const variant = useAssistantStore((state) => state.cardVariant);
  const setVariant = useAssistantStore((state) => state.setCardVariant);
  const language = route.params?.language ?? i18n.language;

  // Deactivation rejects on Android if the activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const languagePicker = (
    <StaffLanguagePicker
      language={language}
      onChange={(newLanguage) => navigation.setParams({ language: newLanguage })}
    />
  );
  return (
    <Screen header={<ScreenHeader leading="close" actions={languagePicker} />}>
      <SegmentedControl
        label={t('ask.card.variantLabel')}
        options={CARD_VARIANTS.map((value) => ({ value, label: t(`ask.card.variant.${value}`) }))}
        value={variant}
        onChange={setVariant}
      />
      <TranslationNotice language={language} />
      <DiningCard variant={variant} language={language} />
    </Screen>
  );
}
