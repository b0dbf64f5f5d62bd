import { useMutation } from '@tanstack/react-query';
import BanknoteX from 'lucide-react-native/icons/banknote-x';
import BotOff from 'lucide-react-native/icons/bot-off';
import Bug from 'lucide-react-native/icons/bug';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/molecules/ListGroup';
import { ListRow } from '../../../components/molecules/ListRow';
import { SwitchRow } from '../../../components/molecules/SwitchRow';
import { Screen } from '../../../components/templates/Screen';
import { useErrorHandler } from '../../../hooks/useErrorHandler';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { RouteProps } from '../../../navigation/types';
import { selectUser } from '../../../store/account/selectors';
import { updateProfile } from '../../../store/account/thunks';
import { settingsChanged } from '../../../store/settings/slice';
import { LegalRow } from '../../common/LegalRow';

const COMMITMENTS = [
  { name: 'training', icon: BotOff },
  { name: 'selling', icon: BanknoteX },
  { name: 'tracking', icon: EyeOff },
] as const;

export function PrivacyScreen({ navigation }: RouteProps<'Privacy'>): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'privacy' });
  const dispatch = useAppDispatch();
  const handleError = useErrorHandler();
  const { tutorConsentAt } = useAppSelector(selectUser);
  const isCrashReportingEnabled = useAppSelector(state => state.settings.isCrashReportingEnabled);
  const consentUpdate = useMutation({
    mutationFn: (hasTutorConsent: boolean) => dispatch(updateProfile({ hasTutorConsent })),
    onError: handleError,
  });

  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <ListGroup title={t('promisesTitle')}>
        {COMMITMENTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            iconTone="success"
            title={t(`promises.${name}.title`)}
            subtitle={t(`promises.${name}.detail`)}
          />
        ))}
      </ListGroup>
      <ListGroup title={t('choicesTitle')} footnote={t('choicesFootnote')}>
        <SwitchRow
          icon={Bug}
          iconTone="warning"
          title={t('crashReports')}
          subtitle={t('crashReportsDetail')}
          isOn={isCrashReportingEnabled}
          onChange={isOn => dispatch(settingsChanged({ isCrashReportingEnabled: isOn }))}
        />
        <SwitchRow
          icon={Sparkles}
          iconTone="tutor"
          title={t('tutorConsent')}
          subtitle={t('tutorConsentDetail')}
          isOn={consentUpdate.isPending ? consentUpdate.variables : tutorConsentAt !== null}
          isDisabled={consentUpdate.isPending}
          onChange={consentUpdate.mutate}
        />
      </ListGroup>
      <ListGroup>
        <LegalRow document="privacy" />
      </ListGroup>
    </Screen>
  );
}
