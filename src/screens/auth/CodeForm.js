import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useVerifyCode } from '../../hooks/account';
import { useSettingsStore } from '../../stores/settings';
import { useStyles } from '../../theme';
import { CODE_LENGTH, normalizeCode } from '../../utils/accountRules';
import { getErrorMessage, showErrorToast } from '../../utils/errors';

import { FormHeading } from './FormHeading';
import { ResendButton } from './ResendButton';

/**
 * @param {object} props
 * @param {string} props.email
 * @param {(user: import('../../api/me').User) => void} props.onSignedIn
 * @param {() => void} props.onChangeEmail
 */
export function CodeForm({ email, onSignedIn, onChangeEmail }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const verifyCode = useVerifyCode();
  const disclaimerAcceptedAt = useSettingsStore((state) => state.disclaimerAcceptedAt);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState();

  function submitCode(submittedCode) {
    if (verifyCode.isPending) return;
    if (submittedCode.length < CODE_LENGTH) {
      setErrorMessage(t('auth.code.incomplete'));
      return;
    }
    verifyCode.mutate(
      { email, code: submittedCode, disclaimerAcceptedAt: disclaimerAcceptedAt ?? undefined },
      {
        onSuccess: onSignedIn,
        onError: (error) => {
          if (error.kind === 'refused') setErrorMessage(getErrorMessage(error, t));
          else showErrorToast(error, () => submitCode(submittedCode));
        },
      },
    );
  }

  function changeCode(text) {
    const nextCode = normalizeCode(text);
    // A seventh digit leaves the code unchanged, and must not use up one of its five attempts.
    if (nextCode === code) return;
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  return (
    <>
      <FormHeading title={t('auth.code.title')} message={t('auth.code.message', { email })} />
      <TextField
        autoFocus
        label={t('auth.code.label')}
        value={code}
        error={errorMessage}
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={changeCode}
        inputStyle={styles.input}
      />
      <Button
        label={t('auth.code.submit')}
        loading={verifyCode.isPending}
        onPress={() => submitCode(code)}
      />
      <View style={styles.links}>
        <ResendButton email={email} onSent={() => changeCode('')} />
        <Button
          variant="text"
          size="small"
          label={t('auth.code.changeEmail')}
          onPress={onChangeEmail}
        />
      </View>
    </>
  );
}

const createStyles = ({ spacing, typography }) =>
  StyleSheet.create({
    input: {
      fontFamily: typography.title.fontFamily,
      fontSize: typography.title.fontSize,
      letterSpacing: spacing.sm,
      textAlign: 'center',
    },
    links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
  });
