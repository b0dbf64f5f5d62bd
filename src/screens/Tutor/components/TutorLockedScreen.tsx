import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '../../../components/organisms/StateView';
import { Screen } from '../../../components/templates/Screen';
import { useRootNavigation } from '../../../hooks/useRootNavigation';

export function TutorLockedScreen(): ReactElement {
  const { t } = useTranslation('tutor');
  const navigation = useRootNavigation();
  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <StateView
        illustration="locked"
        title={t('locked.title')}
        message={t('locked.message')}
        action={{
          label: t('locked.action'),
          onPress: () => navigation.navigate('Paywall', { reason: 'tutor' }),
        }}
      />
    </Screen>
  );
}
