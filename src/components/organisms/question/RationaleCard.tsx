import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

import { useTheme } from '../../../theme';
import { Card } from '../../atoms/Card';
import { Text } from '../../atoms/Text';
import { ChipRow } from '../../molecules/ChipRow';
import { MarkdownText } from '../markdown/MarkdownText';

interface RationaleCardProps extends Pick<ViewProps, 'onLayout'> {
  rationale: string;
  actions?: ReactNode;
}

export function RationaleCard({ rationale, actions, onLayout }: RationaleCardProps): ReactElement {
  const { t } = useTranslation('question');
  const { spacing } = useTheme();
  return (
    <Card onLayout={onLayout} style={{ gap: spacing.sm }}>
      <Text role="heading" variant="overline">
        {t('rationale')}
      </Text>
      <MarkdownText text={rationale} variant="reading" />
      {actions ? <ChipRow>{actions}</ChipRow> : null}
    </Card>
  );
}
