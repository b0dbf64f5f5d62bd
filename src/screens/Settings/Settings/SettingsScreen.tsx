import Crown from 'lucide-react-native/icons/crown';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/molecules/ListGroup';
import { ListRow } from '../../../components/molecules/ListRow';
import { Screen } from '../../../components/templates/Screen';
import { useServices } from '../../../hooks/useServices';
import { useAppSelector } from '../../../hooks/useStore';
import type { RouteProps } from '../../../navigation/types';
import { selectIsPro } from '../../../store/account/selectors';
import { LegalRow } from '../../common/LegalRow';
import { SyncBanner } from '../../common/SyncBanner';
import { ExportRow } from '../components/ExportRow';
import { PreferencesGroup } from './components/PreferencesGroup';
import { ProfileCard } from './components/ProfileCard';
import { SignOutButton } from './components/SignOutButton';

export function SettingsScreen({ navigation }: RouteProps<'Settings'>): ReactElement {
  const { t } = useTranslation('settings');
  const { deviceInfo } = useServices();
  const isPro = useAppSelector(selectIsPro);

  return (
    <Screen title={t('title')} onBack={navigation.goBack} banner={<SyncBanner />}>
      <ProfileCard onPress={() => navigation.navigate('Profile')} />
      <ListGroup title={t('groups.account')}>
        <ListRow
          icon={Crown}
          iconTone="lime"
          title={t('subscription.title')}
          subtitle={t(isPro ? 'subscription.pro' : 'subscription.free')}
          onPress={() => navigation.navigate('Subscription')}
        />
        <ListRow
          icon={FingerprintPattern}
          iconTone="info"
          title={t('passkeys.title')}
          subtitle={t('passkeys.subtitle')}
          onPress={() => navigation.navigate('Passkeys')}
        />
      </ListGroup>
      <PreferencesGroup />
      <ListGroup title={t('groups.data')}>
        <ListRow
          icon={ShieldCheck}
          iconTone="success"
          title={t('privacy.title')}
          subtitle={t('privacy.subtitle')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ExportRow />
        <ListRow
          icon={Trash}
          iconTone="danger"
          title={t('deletion.title')}
          subtitle={t('deletion.subtitle')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      <ListGroup title={t('groups.about')}>
        <ListRow
          icon={Info}
          iconTone="neutral"
          title={t('about.title')}
          subtitle={t('about.version', { version: deviceInfo.getAppVersion() })}
          onPress={() => navigation.navigate('About')}
        />
        <LegalRow document="disclaimer" />
        <LegalRow document="terms" />
        <LegalRow document="privacy" />
      </ListGroup>
      <SignOutButton />
    </Screen>
  );
}
