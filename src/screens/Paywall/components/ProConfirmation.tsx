import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { FadeInView } from '../../../components/atoms/FadeInView';
import { BrandHero } from '../../../components/molecules/BrandHero';
import { GraduationArt } from '../../../components/organisms/illustrations/GraduationArt';
import { NavyScreen } from '../../../components/templates/NavyScreen';
import { useManageSubscription } from '../../../hooks/useManageSubscription';
import { useProStatusText } from '../../../hooks/useProStatusText';
import { BenefitList } from '../../common/BenefitList';

export function ProConfirmation({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);
  const statusText = useProStatusText();
  const manageSubscription = useManageSubscription();
  return (
    <NavyScreen
      surface="sheet"
      onClose={onClose}
      hero={
        <BrandHero
          art={<GraduationArt size={180} />}
          title={t('active.title')}
          message={statusText}
        />
      }
      footer={
        <>
          <Button label={t('common:continue')} onPress={onClose} />
          <Button {...manageSubscription} variant="link" isCompact />
        </>
      }
    >
      <FadeInView>
        <BenefitList isUnlocked />
      </FadeInView>
    </NavyScreen>
  );
}
