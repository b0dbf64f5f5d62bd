import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../../components/atoms/Card';
import { Icon } from '../../../../../components/atoms/Icon';
import { Pressable } from '../../../../../components/atoms/Pressable';
import { Row } from '../../../../../components/atoms/Row';
import { Stack } from '../../../../../components/atoms/Stack';
import { Text } from '../../../../../components/atoms/Text';
import { BandBadge } from '../../../../../components/molecules/BandBadge';
import { MasteryRing } from '../../../../../components/molecules/MasteryRing';
import { useRootNavigation } from '../../../../../hooks/useRootNavigation';
import { formatDate, formatPercent } from '../../../../../i18n/formatters';
import type { MockSummary } from '../../../../../services/api/reportsApi';
import type { Exam } from '../../../../../services/api/types';
import { getBandTone } from '../../../../../theme';
import { getPaperName } from '../../../../common/examParts';

export function MockRow({ exam, mock }: { exam: Exam; mock: MockSummary }): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const navigation = useRootNavigation();
  const { id: sessionId, score, band, scaledScore } = mock;
  const name = getPaperName(exam, mock.sectionCode);
  const details = [formatDate(mock.startedAt)];
  if (scaledScore) {
    details.push(t('mocks.scaled', { range: t('range', scaledScore) }));
  }
  if (mock.isShortened) {
    details.push(t('mocks.shortened'));
  }
  const bandLabel = t(band ? `common:band.${band}` : 'common:notEnoughData');

  return (
    <Pressable
      label={[name, ...details, formatPercent(score), bandLabel].join(', ')}
      onPress={() => navigation.navigate('ScoreReport', { sessionId })}
    >
      <Card padding="compact">
        <Row gap="md">
          <MasteryRing label={name} value={score} tone={getBandTone(band)} />
          <Row gap="xs" justify="space-between" isFlexible shouldWrap>
            <Stack gap="none" style={{ flexShrink: 1 }}>
              <Text variant="bodyStrong">{name}</Text>
              <Text variant="caption">{details.join(' · ')}</Text>
            </Stack>
            <BandBadge band={band} />
          </Row>
          <Icon icon={ChevronRight} size={18} tone="muted" />
        </Row>
      </Card>
    </Pressable>
  );
}
