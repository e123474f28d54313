import { useState } from 'react';

import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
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

  const goBack = () => setStep(Math.max(step - 1, STEP.purpose));
  useAndroidBackButton(step !== STEP.purpose, goBack);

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
    goBack,
    allowLocation,
    enterPlace: () => setStep(STEP.place),
    completeOnboarding,
  };
}
