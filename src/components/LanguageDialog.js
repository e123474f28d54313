import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSelectLanguage } from '../hooks/useLanguage';
import { LANGUAGES } from '../i18n/languages';
import { useSettingsStore } from '../stores/settings';
import { useStyles } from '../theme';

import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { ListRow } from './ListRow';

export function LanguageDialog({ visible, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const preference = useSettingsStore((state) => state.languagePreference);
  const selectLanguage = useSelectLanguage();
  const options = [{ code: null, name: t('common.language.device') }, ...LANGUAGES];

  return (
    <Dialog
      visible={visible}
      onClose={onClose}
      icon="translate"
      title={t('common.language.title')}
      actions={[{ label: t('common.close'), variant: 'outline', onPress: onClose }]}
    >
      <View role="radiogroup" aria-label={t('common.language.title')}>
        {options.map(({ code, name }) => (
          <ListRow
            key={name}
            role="radio"
            title={name}
            checked={code === preference}
            accessibilityLanguage={code ?? undefined}
            onPress={() => {
              onClose();
              selectLanguage(code);
            }}
            style={[styles.option, code === preference && styles.selected]}
          />
        ))}
      </View>
      <AppText variant="caption" color="textMuted" align="center">
        {t('common.language.notice')}
      </AppText>
    </Dialog>
  );
}

const createStyles = ({ colors, radius, sizes, spacing }) =>
  StyleSheet.create({
    option: {
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.ms,
      borderRadius: radius.tile,
    },
    selected: { backgroundColor: colors.greenTint },
  });
