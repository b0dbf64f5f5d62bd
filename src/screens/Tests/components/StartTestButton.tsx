import Play from 'lucide-react-native/icons/play';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import type { Action } from '../../../components/molecules/Action';
import { Callout } from '../../../components/molecules/Callout';
import { useAppSelector } from '../../../hooks/useStore';
import { selectIsOffline } from '../../../store/sync/selectors';

interface StartTestButtonProps extends Action {
  itemCount: number;
}

/** The button that starts a test on the server, with the reason when it cannot. */
export function StartTestButton({
  itemCount,
  icon = Play,
  ...action
}: StartTestButtonProps): ReactElement {
  const { t } = useTranslation('tests', { keyPrefix: 'briefing' });
  const isOffline = useAppSelector(selectIsOffline);
  if (itemCount === 0) {
    return <Callout tone="warning" message={t('empty')} />;
  }
  return (
    <>
      {isOffline && (
        <Callout
          tone="warning"
          icon={WifiOff}
          title={t('offlineTitle')}
          message={t('offlineMessage')}
        />
      )}
      <Button {...action} icon={icon} isDisabled={isOffline} />
    </>
  );
}
