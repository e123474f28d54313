import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { PageTitle } from '../../components/PageTitle';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTheme } from '../../theme';

const RULE_ICONS = {
  practices: 'clipboard-check-outline',
  recency: 'calendar-clock-outline',
  reactions: 'alert-circle-outline',
  cautions: 'sign-caution',
  information: 'signal-cellular-3',
  moderation: 'flag-outline',
};

export function GuidanceHelpScreen() {
  const { t } = useTranslation();
  const { guidance } = useTheme();
  return (
    <Screen header={<ScreenHeader />}>
      <PageTitle title={t('profile.guidance.title')} subtitle={t('profile.guidance.message')} />
      <RowGroup title={t('profile.guidance.levels')}>
        {Object.entries(guidance).map(([level, tone]) => (
          <ListRow
            key={level}
            icon={tone.icon}
            tone={tone}
            title={t(`guidance.level.${level}`)}
            subtitle={t(`guidance.levelDescription.${level}`)}
          />
        ))}
      </RowGroup>
      <RowGroup title={t('profile.guidance.method')}>
        {Object.entries(RULE_ICONS).map(([rule, icon]) => (
          <ListRow
            key={rule}
            icon={icon}
            title={t(`profile.guidance.rules.${rule}.title`)}
            subtitle={t(`profile.guidance.rules.${rule}.message`)}
          />
        ))}
      </RowGroup>
      <Banner message={t('guidance.disclaimer')} />
    </Screen>
  );
}
