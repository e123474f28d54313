import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useRequestCode } from '../../hooks/account';
import { showErrorToast } from '../../utils/errors';
import { showToast } from '../../utils/toast';

const RESEND_DELAY_MS = 30_000;

/** Requests a new code for `email`, at most once per RESEND_DELAY_MS. */
export function ResendButton({ email, onSent }) {
  const { t, i18n } = useTranslation();
  const requestCode = useRequestCode();
  // Timestamps, not a counter: timers pause while the user is in their mail app.
  const [now, setNow] = useState(Date.now);
  const [sentAt, setSentAt] = useState(now);
  const seconds = Math.ceil((sentAt + RESEND_DELAY_MS - now) / 1000);
  const isWaiting = seconds > 0;

  useEffect(() => {
    if (!isWaiting) return undefined;
    const intervalId = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(intervalId);
  }, [isWaiting]);

  function handleSent() {
    const timestamp = Date.now();
    setNow(timestamp);
    setSentAt(timestamp);
    showToast({ message: t('auth.code.resent') });
    onSent();
  }

  function resendCode() {
    requestCode.mutate(
      { email, language: i18n.language },
      { onSuccess: handleSent, onError: (error) => showErrorToast(error, resendCode) },
    );
  }

  return (
    <Button
      variant="text"
      size="small"
      label={isWaiting ? t('auth.code.resendIn', { seconds }) : t('auth.code.resend')}
      disabled={isWaiting}
      loading={requestCode.isPending}
      onPress={resendCode}
    />
  );
}
