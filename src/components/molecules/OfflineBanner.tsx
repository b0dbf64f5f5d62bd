import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../theme';
import { Callout } from './Callout';

export function OfflineBanner({ savedAnswerCount }: { savedAnswerCount: number }): ReactElement {
  const { t } = useTranslation('common');
  const { spacing } = useTheme();
  const message =
    savedAnswerCount > 0
      ? t('offlineBanner.savedAnswers', { count: savedAnswerCount })
      : t('offlineBanner.noSavedAnswers');
  return (
    <Callout
      tone="warning"
      icon={CloudOff}
      title={t('offlineBanner.title')}
      message={message}
      style={{ borderRadius: 0, paddingLeft: spacing.gutter, paddingRight: spacing.sm }}
    />
  );
}
