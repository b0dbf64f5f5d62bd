import type { ReactElement } from 'react';

import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import { useHasLargeText } from '../../../../components/atoms/useHasLargeText';
import { formatPercent } from '../../../../i18n/formatters';

export function ScoreFigure({ score, caption }: { score: number; caption: string }): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="md" shouldWrap>
      <Text variant="figure">{formatPercent(score)}</Text>
      <Text variant="caption" style={{ flexGrow: 1, flexBasis: hasLargeText ? '100%' : '50%' }}>
        {caption}
      </Text>
    </Row>
  );
}
