import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { isLikelyPostalCode } from '../../utils/places';

export function NoSearchResults({ query, hasOrigin }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();

  function getAdvice() {
    if (isLikelyPostalCode(query)) return { message: t('discover.places.unknownPostalCode') };
    if (!hasOrigin) return { message: t('discover.search.needsOrigin') };
    return {
      message: t('discover.search.noResultsMessage'),
      action: {
        icon: 'plus',
        label: t('discover.empty.addVenue'),
        onPress: () => requireSignIn(() => navigation.navigate('AddVenue', { name: query })),
      },
    };
  }

  return (
    <EmptyState
      icon="map-marker-question-outline"
      tone="brown"
      title={t('discover.search.noResultsTitle', { query })}
      {...getAdvice()}
    />
  );
}
