import type { ReactElement } from 'react';

import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { ExamIconTile } from '../../../../components/molecules/ExamIconTile';
import type { Exam } from '../../../../services/api/types';

export function ExamHero({ exam }: { exam: Exam }): ReactElement {
  return (
    <Stack>
      <Row gap="md">
        <ExamIconTile field={exam.field} size="large" />
        <Text role="heading" variant="display" tone="onNavy" style={{ flex: 1 }}>
          {exam.family?.name ?? exam.shortName}
        </Text>
      </Row>
      <Stack gap="xs">
        <Text variant="bodyStrong" tone="onNavy">
          {exam.name}
        </Text>
        <Text variant="caption" tone="onNavyMuted">
          {exam.authority}
        </Text>
      </Stack>
    </Stack>
  );
}
