import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { PageTitle } from '../../components/PageTitle';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { openExternalUrl } from '../../utils/links';

const DATA_CREDITS = [
  {
    name: '© OpenStreetMap contributors',
    use: 'streets',
    license: 'ODbL',
    icon: 'map-outline',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    name: '© OpenMapTiles',
    use: 'tiles',
    license: 'CC BY 4.0',
    icon: 'layers-outline',
    url: 'https://openmaptiles.org',
  },
  {
    name: 'GeoNames',
    use: 'places',
    license: 'CC BY 4.0',
    icon: 'city-variant-outline',
    url: 'https://www.geonames.org',
  },
  { name: 'Natural Earth', use: 'world', icon: 'earth', url: 'https://www.naturalearthdata.com' },
];

const APP_CREDITS = [
  {
    name: 'MapLibre GL JS',
    use: 'renderer',
    license: 'BSD 3-Clause',
    icon: 'map-marker-outline',
    url: 'https://maplibre.org',
  },
  {
    name: 'Plus Jakarta Sans',
    use: 'font',
    license: 'SIL OFL 1.1',
    icon: 'format-font',
    url: 'https://github.com/tokotype/PlusJakartaSans',
  },
  {
    name: 'Material Design Icons',
    use: 'icons',
    license: 'Apache 2.0',
    icon: 'shape-outline',
    url: 'https://pictogrammers.com/library/mdi/',
  },
];

export function DataCreditsScreen() {
  const { t } = useTranslation();

  const renderCredit = ({ name, use, license = t('profile.credits.publicDomain'), icon, url }) => (
    <ListRow
      key={name}
      role="link"
      icon={icon}
      title={name}
      subtitle={`${t(`profile.credits.uses.${use}`)} · ${license}`}
      onPress={() => openExternalUrl(url)}
    />
  );

  return (
    <Screen header={<ScreenHeader />}>
      <PageTitle title={t('profile.credits.title')} subtitle={t('profile.credits.message')} />
      <RowGroup title={t('profile.credits.data')}>{DATA_CREDITS.map(renderCredit)}</RowGroup>
      <RowGroup title={t('profile.credits.app')}>{APP_CREDITS.map(renderCredit)}</RowGroup>
    </Screen>
  );
}
