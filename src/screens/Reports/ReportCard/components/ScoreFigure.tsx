import type { ReactElement } from 'react';

import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import { formatPercent } from '../../../../i18n/formatters';

export function ScoreFigure({ score, caption }: { score: number; caption: string }): ReactElement {
  return (
    <Row gap="md" shouldWrap>
      <Text variant="figure">{formatPercent(score)}</Text>
      <Text variant="caption" style={{ flexGrow: 1, flexBasis: '50%' }}>
        {caption}
      </Text>
    </Row>
  );
}
