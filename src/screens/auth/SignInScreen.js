import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { hasPendingAction, settlePendingAction } from '../../stores/pendingAction';
import { useStyles } from '../../theme';
import { shouldOfferDisplayName } from '../../utils/accountRules';
import { playSuccessHaptic } from '../../utils/haptics';

import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { LegalLinks } from './LegalLinks';
import { NameForm } from './NameForm';

// In a shorter window the brand would push the field behind the keyboard.
const MIN_HEIGHT_FOR_BRAND = 700;

export function SignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isBrandVisible = useWindowDimensions().height >= MIN_HEIGHT_FOR_BRAND;
  const [step, setStep] = useState('email');
  const [email, setEmail] = useState('');

  // Runs on unmount, so that it covers the back button and the back gesture too.
  useEffect(() => settlePendingAction, []);

  useAndroidBackButton(step === 'code', () => setStep('email'));

  function handleCodeSent(sentEmail) {
    setEmail(sentEmail);
    setStep('code');
  }

  function handleSignedIn(user) {
    playSuccessHaptic();
    // A diner who was in the middle of something returns to it, and can add a name in Profile.
    if (shouldOfferDisplayName(user) && !hasPendingAction()) setStep('name');
    else navigation.goBack();
  }

  return (
    <Screen
      header={<ScreenHeader leading="close" title={isBrandVisible ? '' : t('common.appName')} />}
      style={styles.screen}
      contentStyle={styles.content}
    >
      {isBrandVisible && (
        <View style={styles.brand}>
          <BrandMark size={72} />
          <AppText variant="title" align="center">
            {t('common.appName')}
          </AppText>
        </View>
      )}
      <Card style={styles.form}>
        {step === 'email' && (
          <EmailForm
            initialEmail={email}
            message={
              route.params?.isSessionExpired ? t('auth.email.expired') : t('auth.email.message')
            }
            onCodeSent={handleCodeSent}
          />
        )}
        {step === 'code' && (
          <CodeForm
            email={email}
            onSignedIn={handleSignedIn}
            onChangeEmail={() => setStep('email')}
          />
        )}
        {step === 'name' && <NameForm onDone={() => navigation.goBack()} />}
      </Card>
      {step === 'email' && <LegalLinks />}
    </Screen>
  );
}

const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    screen: { backgroundColor: colors.greenTint },
    content: { gap: spacing.lg, paddingTop: 0 },
    brand: { alignItems: 'center', gap: spacing.xs },
    form: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.dialog },
  });
