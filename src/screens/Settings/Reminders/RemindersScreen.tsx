import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '../../../components/molecules/Callout';
import { ListGroup } from '../../../components/molecules/ListGroup';
import { SwitchRow } from '../../../components/molecules/SwitchRow';
import { Screen } from '../../../components/templates/Screen';
import { useErrorHandler } from '../../../hooks/useErrorHandler';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { RouteProps } from '../../../navigation/types';
import { type ReminderTime, settingsChanged } from '../../../store/settings/slice';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { TimePicker } from './components/TimePicker';

export function RemindersScreen({ navigation }: RouteProps<'Reminders'>): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'reminders' });
  const dispatch = useAppDispatch();
  const handleError = useErrorHandler();
  const { isReminderEnabled, reminderTime } = useAppSelector(state => state.settings);
  const permission = useNotificationPermission();

  async function setReminderEnabled(isEnabled: boolean): Promise<void> {
    // The choice is kept after a denial, so the reminder starts once permission is granted.
    if (isEnabled) {
      await permission.requestPermission().catch(handleError);
    }
    dispatch(settingsChanged({ isReminderEnabled: isEnabled }));
  }

  function setReminderTime(time: ReminderTime): void {
    dispatch(settingsChanged({ reminderTime: time }));
    if (!isReminderEnabled) {
      void setReminderEnabled(true);
    }
  }

  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <ListGroup>
        <SwitchRow
          icon={Bell}
          iconTone="warning"
          title={t('switch')}
          subtitle={t('switchDetail')}
          isOn={isReminderEnabled}
          onChange={setReminderEnabled}
        />
      </ListGroup>
      {isReminderEnabled && permission.isMissing && (
        <Callout
          tone="warning"
          icon={BellOff}
          title={t('deniedTitle')}
          message={t('deniedMessage')}
          action={{
            label: t('openSettings'),
            onPress: () => void permission.openSystemSettings().catch(handleError),
          }}
        />
      )}
      <ListGroup title={t('time')} footnote={t('footnote')}>
        <TimePicker time={reminderTime} onChange={setReminderTime} />
      </ListGroup>
    </Screen>
  );
}
