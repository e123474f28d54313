import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useLocationPermission } from '../../hooks/useLocationPermission';
import { useSettingsStore } from '../../stores/settings';

export const STEP = { purpose: 0, disclaimer: 1, location: 2, place: 3 };

/** The state of onboarding. No step after the disclaimer is reachable until it is accepted. */
export function useOnboardingSteps() {
  const { disclaimerAcceptedAt, setDisclaimerAccepted, completeOnboarding } = useSettingsStore();
  const { requestLocation } = useLocationPermission();
  const [step, setStep] = useState(STEP.purpose);
  const [hasTriedToSkip, setHasTriedToSkip] = useState(false);
  const [isRequestingLocation, setIsRequestingLocation] = useState(false);
  const isDisclaimerAccepted = disclaimerAcceptedAt !== null;

  useEffect(() => {
    if (Platform.OS !== 'android' || step === STEP.purpose) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep(step - 1);
      return true;
    });
    return () => subscription.remove();
  }, [step]);

  function goForward() {
    if (step === STEP.disclaimer && !isDisclaimerAccepted) setHasTriedToSkip(true);
    else if (step < STEP.location) setStep(step + 1);
  }

  async function allowLocation() {
    setIsRequestingLocation(true);
    const isGranted = await requestLocation().catch(() => false);
    setIsRequestingLocation(false);
    if (isGranted) completeOnboarding();
    else setStep(STEP.place);
  }

  return {
    step,
    isDisclaimerAccepted,
    hasDisclaimerError: hasTriedToSkip && !isDisclaimerAccepted,
    isRequestingLocation,
    toggleDisclaimer: () => setDisclaimerAccepted(!isDisclaimerAccepted),
    goForward,
    goBack: () => setStep(Math.max(step - 1, STEP.purpose)),
    allowLocation,
    enterPlace: () => setStep(STEP.place),
    completeOnboarding,
  };
}
