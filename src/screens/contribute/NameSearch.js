import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { SearchField } from '../../components/SearchField';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { useStyles } from '../../theme';

/** The search field of a venue picker, with the area that it searches. */
export function NameSearch({ value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const origin = useSearchOrigin();

  const getAreaLabel = () => {
    if (!origin) return t('contribute.search.chooseArea');
    if (origin.label) return t('contribute.search.nearPlace', { place: origin.label });
    return origin.source === 'device'
      ? t('contribute.search.nearDevice')
      : t('contribute.search.nearArea');
  };

  return (
    <View style={styles.container}>
      <SearchField
        hideLabel
        label={t('contribute.search.label')}
        placeholder={t('contribute.search.label')}
        value={value}
        onChangeText={onChange}
      />
      <Chip
        icon="map-marker-outline"
        label={getAreaLabel()}
        onPress={() => navigation.navigate('PlacePicker')}
        style={styles.area}
      />
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({ container: { gap: spacing.ms }, area: { alignSelf: 'flex-start' } });
