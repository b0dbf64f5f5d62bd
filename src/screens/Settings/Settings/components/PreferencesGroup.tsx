import Bell from 'lucide-react-native/icons/bell';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../../components/molecules/ListGroup';
import { ListRow } from '../../../../components/molecules/ListRow';
import { SwitchRow } from '../../../../components/molecules/SwitchRow';
import { OptionSheet } from '../../../../components/organisms/OptionSheet';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { settingsChanged } from '../../../../store/settings/slice';
import { formatReminderTime } from '../../formatReminderTime';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function PreferencesGroup(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const settings = useAppSelector(state => state.settings);
  const permission = useNotificationPermission();
  const [isAppearanceOpen, setIsAppearanceOpen] = useState(false);

  function describeReminder(): string {
    if (!settings.isReminderEnabled) {
      return t('reminders.off');
    }
    if (permission.isMissing) {
      return t('reminders.blocked');
    }
    return t('reminders.daily', { time: formatReminderTime(settings.reminderTime) });
  }

  return (
    <>
      <ListGroup title={t('groups.preferences')}>
        <ListRow
          icon={Bell}
          iconTone="warning"
          title={t('reminders.title')}
          subtitle={describeReminder()}
          onPress={() => navigation.navigate('Reminders')}
        />
        <ListRow
          icon={SunMoon}
          iconTone="tutor"
          title={t('appearance.title')}
          subtitle={t(`appearance.${settings.appearance}`)}
          onPress={() => setIsAppearanceOpen(true)}
        />
        <SwitchRow
          icon={Vibrate}
          iconTone="success"
          title={t('haptics.title')}
          subtitle={t('haptics.subtitle')}
          isOn={settings.isHapticsEnabled}
          onChange={isHapticsEnabled => dispatch(settingsChanged({ isHapticsEnabled }))}
        />
      </ListGroup>
      <OptionSheet
        isOpen={isAppearanceOpen}
        onClose={() => setIsAppearanceOpen(false)}
        label={t('appearance.title')}
        options={APPEARANCES.map(value => ({ value, label: t(`appearance.${value}`) }))}
        value={settings.appearance}
        onChange={appearance => dispatch(settingsChanged({ appearance }))}
      />
    </>
  );
}
