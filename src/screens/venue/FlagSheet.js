import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FLAG_REASONS } from '../../api/flags';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useFlagReport } from '../../hooks/flags';
import { useStyles } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import { showToast } from '../../utils/toast';

export function FlagSheet({ report, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  const [reason, setReason] = useState(null);
  const { mutate, error, isPending } = useFlagReport();

  const finishFlag = () => {
    onClose();
    showToast({ message: t('venue.flag.sent') });
  };

  const footer = (
    <>
      {error && (
        <Banner tone="danger" icon="alert-circle-outline" message={getErrorMessage(error, t)} />
      )}
      <Button
        label={t('venue.flag.submit')}
        disabled={!reason}
        loading={isPending}
        onPress={() => mutate({ report, reason }, { onSuccess: finishFlag })}
      />
    </>
  );
  return (
    <Sheet visible padded={false} title={t('venue.flag.title')} onClose={onClose} footer={footer}>
      <AppText color="textMuted" style={styles.message}>
        {t('venue.flag.message')}
      </AppText>
      <View role="radiogroup" aria-label={t('venue.flag.title')}>
        {FLAG_REASONS.map((value) => (
          <ListRow
            key={value}
            role="radio"
            title={t(`venue.flag.reason.${value}`)}
            subtitle={t(`venue.flag.reasonHint.${value}`)}
            checked={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({ message: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm } });
