import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { getTextColor, type TextTone, useTheme } from '../../theme';

export function Spinner({ tone = 'muted' }: { tone?: TextTone }): ReactElement {
  const { t } = useTranslation('common');
  return <ActivityIndicator aria-label={t('loading')} color={getTextColor(useTheme(), tone)} />;
}
