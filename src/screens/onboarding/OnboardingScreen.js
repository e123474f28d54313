import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useSettingsStore } from '../../stores/settings';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const completeOnboarding = useSettingsStore((state) => state.completeOnboarding);
  return (
    <Screen>
      <Button label={t('common.done')} onPress={completeOnboarding} />
    </Screen>
  );
}
