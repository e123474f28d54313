import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useUser } from '../../hooks/account';
import { useOffer, useStoreStatus, useSupporterTransaction } from '../../hooks/supporter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { OFFLINE_REPORT_LIMIT } from '../../offline/savedVenues';
import { useServices } from '../../services/ServicesContext';
import { FREE_CUSTOM_LIST_LIMIT } from '../../stores/listOperations';
import { useStyles } from '../../theme';
import { formatDate } from '../../utils/format';
import { openExternalUrl } from '../../utils/links';
import { hasSupporterStatus } from '../../utils/supporter';

import { ManageActions } from './ManageActions';
import { PurchaseActions } from './PurchaseActions';
import { SupporterArtwork } from './SupporterArtwork';
import { selectNotice } from './notices';

const BENEFITS = [
  { name: 'lists', icon: 'playlist-plus' },
  { name: 'icons', icon: 'bag-suitcase-outline' },
  { name: 'offline', icon: 'cloud-download-outline' },
];

export function SupporterScreen({ route }) {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const styles = useStyles(createStyles);
  const areActionsPinned = !useIsLargeText();
  const user = useUser();
  const offerQuery = useOffer();
  const storeStatus = useStoreStatus().data;
  const transaction = useSupporterTransaction();

  const isSupporter = hasSupporterStatus(user);
  const variant = isSupporter ? 'active' : (route.params?.reason ?? 'default');
  const isPurchasePending = transaction.data === 'pending' || Boolean(storeStatus?.isPending);
  const notice = selectNotice({ user, transaction, isPurchasePending }, t);

  // The buttons' result can be above the scrolled content.
  const scrollRef = useRef(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [notice?.title, isSupporter]);

  const actions = isSupporter ? (
    <ManageActions managementUrl={storeStatus?.managementUrl} />
  ) : (
    <PurchaseActions
      offerQuery={offerQuery}
      transaction={transaction}
      isPurchasePending={isPurchasePending}
    />
  );

  return (
    <Screen
      header={<ScreenHeader leading="close" title={t('supporter.name')} />}
      footer={areActionsPinned && actions}
      scrollRef={scrollRef}
    >
      {notice && <Banner {...notice} />}
      <View style={styles.hero}>
        {!notice && <SupporterArtwork />}
        <AppText role="heading" variant="title" align="center">
          {t(`supporter.headline.${variant}`)}
        </AppText>
        <AppText color="textMuted" align="center">
          {t(`supporter.intro.${variant}`, {
            limit: FREE_CUSTOM_LIST_LIMIT,
            date: isSupporter ? formatDate(user.supporterUntil) : '',
          })}
        </AppText>
      </View>
      <RowGroup>
        {BENEFITS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`supporter.benefits.${name}Title`)}
            subtitle={t(`supporter.benefits.${name}Message`, { limit: OFFLINE_REPORT_LIMIT })}
          />
        ))}
      </RowGroup>
      {!areActionsPinned && actions}
      <Banner
        tone="green"
        icon="lock-open-variant-outline"
        title={t('supporter.alwaysFree.title')}
        message={t('supporter.alwaysFree.message')}
      />
      <View style={styles.links}>
        {['terms', 'privacy'].map((page) => (
          <Button
            key={page}
            role="link"
            size="small"
            variant="text"
            label={t(`supporter.links.${page}`)}
            onPress={() => openExternalUrl(`${apiUrl}/${page}`)}
          />
        ))}
      </View>
    </Screen>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    hero: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.xs },
    links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.md },
  });
