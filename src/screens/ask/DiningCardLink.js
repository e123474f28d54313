import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';

export function DiningCardLink({ language }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card padded={false}>
      <ListRow
        icon="card-text-outline"
        tone="green"
        title={t('ask.card.title')}
        subtitle={t('ask.card.summary')}
        onPress={() => navigation.navigate('DiningCard', { language })}
      />
    </Card>
  );
}
