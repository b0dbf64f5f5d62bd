import Bot from 'lucide-react-native/icons/bot';
import Landmark from 'lucide-react-native/icons/landmark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../components/atoms/Text';
import { BrandHero } from '../../../components/molecules/BrandHero';
import { ListGroup } from '../../../components/molecules/ListGroup';
import { ListRow } from '../../../components/molecules/ListRow';
import { NavyScreen } from '../../../components/templates/NavyScreen';
import { useServices } from '../../../hooks/useServices';
import type { RouteProps } from '../../../navigation/types';
import { LegalRow } from '../../common/LegalRow';

const DISCLOSURES = [
  { name: 'written', icon: Bot, tone: 'tutor' },
  { name: 'unreviewed', icon: TriangleAlert, tone: 'warning' },
  { name: 'independent', icon: Landmark, tone: 'info' },
] as const;

export function AboutScreen({ navigation }: RouteProps<'About'>): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'about' });
  const { deviceInfo } = useServices();
  const hero = (
    <>
      <BrandHero title={t('title')} message={t('tagline')} />
      <Text variant="captionStrong" tone="onNavyAccent" align="center" selectable>
        {t('versionOnDevice', {
          version: deviceInfo.getAppVersion(),
          model: deviceInfo.getModelName(),
        })}
      </Text>
    </>
  );

  return (
    <NavyScreen onBack={navigation.goBack} hero={hero}>
      <ListGroup>
        {DISCLOSURES.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            iconTone={tone}
            title={t(`${name}.title`)}
            subtitle={t(`${name}.detail`)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <LegalRow document="disclaimer" />
      </ListGroup>
    </NavyScreen>
  );
}
