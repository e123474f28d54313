import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useStyles, useTheme } from '../../theme';

import { PageDots } from './PageDots';
import { STEP } from './useOnboardingSteps';

const NEXT_BUTTON_SIZE = 64;
const CARD_COUNT = 3;

/** @param {{steps: ReturnType<typeof import('./useOnboardingSteps').useOnboardingSteps>}} props */
export function OnboardingFooter({ steps }) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  const { step } = steps;

  return (
    <View style={[styles.footer, { paddingBottom }]}>
      {step === STEP.disclaimer && (
        <ListRow
          role="checkbox"
          title={t('onboarding.disclaimer.accept')}
          checked={steps.isDisclaimerAccepted}
          onPress={steps.toggleDisclaimer}
          style={[styles.checkbox, steps.hasDisclaimerError && styles.invalid]}
        />
      )}
      {step === STEP.disclaimer && steps.hasDisclaimerError && (
        <AppText role="alert" aria-live="polite" variant="captionStrong" color="danger">
          {t('onboarding.disclaimer.required')}
        </AppText>
      )}
      {step < STEP.location && (
        <View style={styles.pager}>
          <PageDots pageIndex={step} pageCount={CARD_COUNT} />
          <IconButton
            icon="arrow-right"
            variant="primary"
            size={NEXT_BUTTON_SIZE}
            label={t('onboarding.next')}
            onPress={steps.goForward}
          />
        </View>
      )}
      {step === STEP.location && (
        <>
          <View style={styles.lastDots}>
            <PageDots pageIndex={step} pageCount={CARD_COUNT} />
          </View>
          <Button
            icon="crosshairs-gps"
            label={t('onboarding.location.allow')}
            loading={steps.isRequestingLocation}
            onPress={steps.allowLocation}
          />
          <Button
            variant="text"
            label={t('onboarding.location.enterPlace')}
            onPress={steps.enterPlace}
          />
        </>
      )}
      {step === STEP.place && (
        <Button
          variant="text"
          label={t('onboarding.place.skip')}
          onPress={steps.completeOnboarding}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
    checkbox: {
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.chipBorder,
      backgroundColor: colors.surface,
    },
    invalid: { borderColor: colors.danger },
    pager: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      marginTop: spacing.xs,
    },
    lastDots: { alignItems: 'center', marginBottom: spacing.sm },
  });
