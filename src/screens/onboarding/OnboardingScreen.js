import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { IconButton } from '../../components/IconButton';
import { LanguageDialog } from '../../components/LanguageDialog';
import { PlaceSearch } from '../../components/PlaceSearch';
import { Screen } from '../../components/Screen';
import { useStyles, useTheme } from '../../theme';

import { OnboardingCard } from './OnboardingCard';
import { OnboardingFooter } from './OnboardingFooter';
import { DisclaimerIllustration } from './illustrations/DisclaimerIllustration';
import { LocationIllustration } from './illustrations/LocationIllustration';
import { PurposeIllustration } from './illustrations/PurposeIllustration';
import { STEP, useOnboardingSteps } from './useOnboardingSteps';

const MIN_SWIPE_DISTANCE = 40;

const CARDS = [
  { name: 'purpose', illustration: <PurposeIllustration /> },
  { name: 'disclaimer', illustration: <DisclaimerIllustration /> },
  { name: 'location', illustration: <LocationIllustration /> },
  { name: 'place' },
];

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { isRtl } = useTheme();
  const styles = useStyles(createStyles);
  const steps = useOnboardingSteps();
  const [isLanguageDialogOpen, setIsLanguageDialogOpen] = useState(false);
  const { name, illustration } = CARDS[steps.step];

  const swipeGesture = usePanGesture({
    testID: 'onboarding-swipe',
    runOnJS: true,
    enabled: steps.step !== STEP.place,
    activeOffsetX: [-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE],
    onDeactivate: ({ translationX }) => {
      const isForward = isRtl ? translationX > 0 : translationX < 0;
      if (isForward) steps.goForward();
      else steps.goBack();
    },
  });

  return (
    <Screen scroll={false}>
      <View style={styles.header}>
        {steps.step === STEP.purpose ? (
          <IconButton
            icon="translate"
            label={t('common.language.title')}
            onPress={() => setIsLanguageDialogOpen(true)}
          />
        ) : (
          <IconButton icon="arrow-left" label={t('common.back')} onPress={steps.goBack} />
        )}
      </View>
      <ScrollView
        key={name}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}
      >
        <GestureDetector gesture={swipeGesture} touchAction="pan-y">
          <View collapsable={false} style={[styles.grow, styles.content]}>
            <OnboardingCard
              illustration={illustration}
              title={t(`onboarding.cards.${name}.title`)}
              titleAccent={t(`onboarding.cards.${name}.titleAccent`)}
              message={t(`onboarding.cards.${name}.message`)}
            >
              {steps.step === STEP.place && <PlaceSearch onSelect={steps.completeOnboarding} />}
            </OnboardingCard>
          </View>
        </GestureDetector>
      </ScrollView>
      <OnboardingFooter steps={steps} />
      <LanguageDialog
        visible={isLanguageDialogOpen}
        onClose={() => setIsLanguageDialogOpen(false)}
      />
    </Screen>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    header: {
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.sm,
      paddingBottom: spacing.xs,
    },
    grow: { flexGrow: 1 },
    content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  });
