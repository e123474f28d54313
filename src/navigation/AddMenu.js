import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../components/IconButton';
import { ListRow } from '../components/ListRow';
import { Sheet } from '../components/Sheet';
import { useRequireSignIn } from '../hooks/useRequireSignIn';
import { useStyles } from '../theme';

const BUTTON_SIZE = 58;

/** The tab bar's centre button and the sheet that it opens. */
export function AddMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const styles = useStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);

  const openScreen = (routeName) => {
    setIsOpen(false);
    requireSignIn(() => navigation.navigate(routeName));
  };

  return (
    <>
      <IconButton
        icon="plus"
        variant="primary"
        size={BUTTON_SIZE}
        label={t('common.addMenu.open')}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      <Sheet
        visible={isOpen}
        padded={false}
        title={t('common.addMenu.title')}
        onClose={() => setIsOpen(false)}
      >
        <ListRow
          icon="silverware-fork-knife"
          tone="green"
          title={t('common.addMenu.experience')}
          subtitle={t('common.addMenu.experienceHint')}
          onPress={() => openScreen('ChooseVenue')}
        />
        <ListRow
          icon="map-marker-plus-outline"
          title={t('common.addMenu.venue')}
          subtitle={t('common.addMenu.venueHint')}
          onPress={() => openScreen('AddVenue')}
        />
      </Sheet>
    </>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    button: { marginTop: -spacing.ms, borderWidth: 4, borderColor: colors.surface },
  });
