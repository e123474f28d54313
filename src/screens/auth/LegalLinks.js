import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useServices } from '../../services/ServicesContext';
import { openExternalUrl } from '../../utils/links';

export function LegalLinks() {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  return (
    <View>
      <AppText variant="caption" color="textMuted" align="center">
        {t('auth.agreement')}
      </AppText>
      <View style={styles.links}>
        <Button
          role="link"
          variant="text"
          size="small"
          label={t('common.terms')}
          onPress={() => openExternalUrl(`${apiUrl}/terms`)}
        />
        <Button
          role="link"
          variant="text"
          size="small"
          label={t('common.privacy')}
          onPress={() => openExternalUrl(`${apiUrl}/privacy`)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
