import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '../../components/molecules/Callout';
import type { HiddenKeyReason } from '../../store/practice/selectors';

export function HiddenKeyNotice({ reason }: { reason: HiddenKeyReason }): ReactElement {
  const { t } = useTranslation('practice', { keyPrefix: 'detail' });

  return <Callout icon={EyeOff} title={t(`${reason}.title`)} message={t(`${reason}.message`)} />;
}
