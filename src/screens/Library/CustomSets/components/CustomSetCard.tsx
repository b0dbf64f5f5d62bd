import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { matchCustomSetItems } from '../../../../../engine/src/index.ts';
import { Badge } from '../../../../components/atoms/Badge';
import { Button } from '../../../../components/atoms/Button';
import { Card } from '../../../../components/atoms/Card';
import { Divider } from '../../../../components/atoms/Divider';
import { IconButton } from '../../../../components/atoms/IconButton';
import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import { ListRow } from '../../../../components/molecules/ListRow';
import { SplitRow } from '../../../../components/molecules/SplitRow';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { useStartPractice } from '../../../../hooks/useStartPractice';
import { useAppSelector } from '../../../../hooks/useStore';
import type { CustomSet } from '../../../../services/api/types';
import {
  selectCustomSetPool,
  selectMaxCustomSetCount,
} from '../../../../store/customSets/selectors';
import { selectActiveExam } from '../../../../store/exams/selectors';
import { startCustomSet } from '../../../../store/practice/queueThunks';
import { useTheme } from '../../../../theme';

export function CustomSetCard({ customSet }: { customSet: CustomSet }): ReactElement {
  const { t } = useTranslation('library', { keyPrefix: 'sets' });
  const navigation = useRootNavigation();
  const { spacing } = useTheme();
  const { startPractice, isStarting } = useStartPractice();
  const { domains } = useAppSelector(selectActiveExam);
  const pool = useAppSelector(selectCustomSetPool);
  const maxCount = useAppSelector(selectMaxCustomSetCount);
  const { id, name, mode, source, count, domainIds } = customSet;
  const matchCount = matchCustomSetItems({ ...customSet, ...pool }).length;
  const size = t(`size.${mode}`, { count: Math.min(count, maxCount) });

  function describeDomains(): string {
    const selectedDomains = domains.filter(domain => domainIds.includes(domain.id));
    const [firstDomain] = selectedDomains;
    if (selectedDomains.length === domains.length) {
      return t('allSubjects');
    }
    if (firstDomain && selectedDomains.length === 1) {
      return firstDomain.shortName;
    }
    return t('subjectCount', { count: selectedDomains.length });
  }

  return (
    <Card padding="none" style={{ paddingHorizontal: spacing.lg }}>
      <ListRow
        icon={mode === 'questions' ? ListChecks : Layers}
        iconTone={mode === 'questions' ? 'info' : 'tutor'}
        title={name}
        subtitle={t('summary', { size, subjects: describeDomains() })}
        action={
          <IconButton
            icon={Pencil}
            tone="muted"
            label={t('editLabel', { name })}
            onPress={() => navigation.navigate('CustomSetBuilder', { customSetId: id })}
          />
        }
      />
      <Divider />
      <SplitRow
        style={{ paddingVertical: spacing.md }}
        trailing={
          <Button
            isCompact
            variant="paleLime"
            icon={Play}
            label={t('start')}
            accessibilityLabel={t('startLabel', { name })}
            isDisabled={matchCount === 0}
            isLoading={isStarting}
            onPress={() => startPractice(startCustomSet(customSet))}
          />
        }
      >
        <Row shouldWrap style={{ rowGap: spacing.xs }}>
          {source !== 'all' && <Badge label={t(`source.${source}`)} />}
          <Text variant="caption">{t('matchCount', { count: matchCount })}</Text>
        </Row>
      </SplitRow>
    </Card>
  );
}
