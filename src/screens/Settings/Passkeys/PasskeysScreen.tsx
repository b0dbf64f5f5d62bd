import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { Callout } from '../../../components/molecules/Callout';
import { ListGroup } from '../../../components/molecules/ListGroup';
import { ListSkeleton } from '../../../components/molecules/ListSkeleton';
import { StateView } from '../../../components/organisms/StateView';
import { Screen } from '../../../components/templates/Screen';
import { useAddPasskey, usePasskeys } from '../../../hooks/usePasskeys';
import { useServices } from '../../../hooks/useServices';
import { useAppSelector } from '../../../hooks/useStore';
import type { RouteProps } from '../../../navigation/types';
import { selectIsOffline } from '../../../store/sync/selectors';
import { QueryFallback } from '../../common/QueryFallback';
import { PasskeyRow } from './components/PasskeyRow';

export function PasskeysScreen({ navigation }: RouteProps<'Passkeys'>): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'passkeys' });
  const { passkeyClient } = useServices();
  const isOffline = useAppSelector(selectIsOffline);
  const query = usePasskeys();
  const passkeys = query.data;
  const addPasskey = useAddPasskey();

  function renderContent(): ReactElement {
    if (isOffline || !passkeys) {
      return <QueryFallback query={query} skeleton={<ListSkeleton rowCount={2} />} />;
    }
    if (passkeys.length === 0) {
      return (
        <StateView illustration="locked" title={t('emptyTitle')} message={t('emptyMessage')} />
      );
    }
    return (
      <ListGroup title={t('listTitle')} footnote={t('footnote')}>
        {passkeys.map(passkey => (
          <PasskeyRow key={passkey.id} passkey={passkey} />
        ))}
      </ListGroup>
    );
  }

  function renderFooter(): ReactElement | null {
    if (isOffline || !passkeys) {
      return null;
    }
    if (!passkeyClient.isSupported()) {
      return <Callout message={t('unsupported')} />;
    }
    return <Button {...addPasskey} icon={FingerprintPattern} />;
  }

  return (
    <Screen title={t('title')} onBack={navigation.goBack} footer={renderFooter()}>
      {renderContent()}
    </Screen>
  );
}
