import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '../../components/ButtonRow';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';

export function VenueActions({ venue }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const hasIcons = !useIsNarrowLayout();

  const openForm = () =>
    navigation.navigate('AddExperience', { venueId: venue.id, venueName: venue.name });

  return (
    <ButtonRow
      actions={[
        {
          variant: 'secondary',
          icon: hasIcons ? 'message-question-outline' : undefined,
          label: t('venue.ask'),
          onPress: () => navigation.navigate('AskVenue', { venueId: venue.id }),
        },
        {
          icon: hasIcons ? 'plus' : undefined,
          label: t('venue.addExperience'),
          onPress: () => requireSignIn(openForm),
        },
      ]}
    />
  );
}
