import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LanguageDialog } from '../../components/LanguageDialog';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { LANGUAGES } from '../../i18n/languages';
import { useSettingsStore } from '../../stores/settings';
import { useStyles } from '../../theme';

const THEME_PREFERENCES = ['system', 'light', 'dark'];

export function SettingsGroup() {
  const { t, i18n } = useTranslation();
  const styles = useStyles(createStyles);
  const { themePreference, setThemePreference } = useSettingsStore();
  const [isLanguageDialogOpen, setIsLanguageDialogOpen] = useState(false);

  return (
    <>
      <RowGroup title={t('profile.sections.settings')}>
        <ListRow
          icon="translate"
          title={t('common.language.title')}
          value={LANGUAGES.find(({ code }) => code === i18n.language).name}
          onPress={() => setIsLanguageDialogOpen(true)}
        />
        <View>
          <ListRow icon="theme-light-dark" title={t('profile.theme.title')} />
          <SegmentedControl
            label={t('profile.theme.title')}
            options={THEME_PREFERENCES.map((value) => ({
              value,
              label: t(`profile.theme.options.${value}`),
            }))}
            value={themePreference}
            onChange={setThemePreference}
            style={styles.themeControl}
          />
        </View>
      </RowGroup>
      <LanguageDialog
        visible={isLanguageDialogOpen}
        onClose={() => setIsLanguageDialogOpen(false)}
      />
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({ themeControl: { marginHorizontal: spacing.md, marginBottom: spacing.md } });
