import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { BrandMark } from '../../components/BrandMark';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAbout } from '../../hooks/useAbout';
import { useServices } from '../../services/ServicesContext';
import { useStyles } from '../../theme';
import { openExternalUrl } from '../../utils/links';

function ContactRow() {
  const { t } = useTranslation();
  const { data, isFetching, refetch } = useAbout();
  const rowProps = { icon: 'email-outline', title: t('profile.about.contact') };

  if (data) {
    const writeEmail = () => openExternalUrl(`mailto:${data.supportEmail}`);
    return <ListRow {...rowProps} role="link" subtitle={data.supportEmail} onPress={writeEmail} />;
  }
  if (isFetching) return <ListRow {...rowProps} subtitle={t('common.loading')} />;
  return (
    <ListRow {...rowProps} subtitle={t('profile.about.contactFailed')} onPress={() => refetch()} />
  );
}

export function AboutScreen({ navigation }) {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const styles = useStyles(createStyles);

  return (
    <Screen header={<ScreenHeader title={t('profile.about.title')} />}>
      <View style={styles.brand}>
        <BrandMark size={80} />
        <AppText variant="title" align="center">
          {t('common.appName')}
        </AppText>
        <AppText variant="small" color="textMuted" align="center">
          {t('profile.about.version', { version: Constants.expoConfig.version })}
        </AppText>
      </View>
      <Banner
        title={t('profile.about.disclaimerTitle')}
        message={t('onboarding.cards.disclaimer.message')}
      />
      <RowGroup>
        <ListRow
          icon="chef-hat"
          title={t('profile.guidance.title')}
          onPress={() => navigation.navigate('GuidanceHelp')}
        />
        <ListRow
          icon="database-outline"
          title={t('profile.credits.title')}
          onPress={() => navigation.navigate('DataCredits')}
        />
      </RowGroup>
      <RowGroup>
        <ContactRow />
        <ListRow
          role="link"
          icon="file-document-outline"
          title={t('common.terms')}
          onPress={() => openExternalUrl(`${apiUrl}/terms`)}
        />
        <ListRow
          role="link"
          icon="lock-outline"
          title={t('common.privacy')}
          onPress={() => openExternalUrl(`${apiUrl}/privacy`)}
        />
      </RowGroup>
    </Screen>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({ brand: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.sm } });
