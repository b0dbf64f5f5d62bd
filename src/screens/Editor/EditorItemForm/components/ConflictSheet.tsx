import i18next from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../../components/atoms/Badge';
import { Button } from '../../../../components/atoms/Button';
import { Card } from '../../../../components/atoms/Card';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { Sheet } from '../../../../components/organisms/Sheet';
import type { Exam } from '../../../../services/api/types';
import { getDifficultyRating } from '../../itemOptions';
import type { ItemConflict } from '../hooks/useItemForm';
import type { ItemValues } from '../itemValues';
import type { ItemPart } from '../mergeValues';

const t = i18next.getFixedT(null, 'editor');

function describeAnswer({
  type,
  numericAnswer,
  tolerance,
  unit,
  choices,
  correctKeys,
}: ItemValues): string {
  if (type === 'numeric') {
    return `${numericAnswer} ± ${tolerance} ${unit}`;
  }
  const keyLine = t('conflict.keys', { keys: correctKeys.join(', ') });
  return [...choices.map(({ key, text }) => `${key}. ${text}`), keyLine].join('\n');
}

function describePart(name: ItemPart['name'], values: ItemValues, exam: Exam): string {
  switch (name) {
    case 'answer':
      return describeAnswer(values);
    case 'passage':
      return values.passage.text;
    case 'domainId':
      return exam.domains.find(({ id }) => id === values.domainId)?.name ?? values.domainId;
    case 'difficulty':
      return t(`difficulty.${getDifficultyRating(values.difficulty)}`);
    case 'status':
      return t(`status.${values.status}`);
    default:
      return values[name];
  }
}

interface ConflictSheetProps {
  exam: Exam;
  conflict: ItemConflict;
}

export function ConflictSheet({ exam, conflict }: ConflictSheetProps): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <Sheet
      isOpen
      onClose={conflict.dismissConflict}
      title={t('conflict.title')}
      subtitle={t('conflict.subtitle')}
      footer={
        <>
          <Button label={t('conflict.keep')} onPress={conflict.keepOwnChanges} />
          <Button
            label={t('conflict.discard')}
            variant="outline"
            onPress={conflict.discardOwnChanges}
          />
        </>
      }
    >
      <Stack>
        {conflict.changes.map(({ name, hasConflict }) => (
          <Card key={name} padding="compact">
            <Row justify="space-between" shouldWrap>
              <Text variant="overline">{t(`field.${name}`)}</Text>
              <Badge
                label={t(hasConflict ? 'conflict.contested' : 'conflict.uncontested')}
                tone={hasConflict ? 'warning' : 'success'}
              />
            </Row>
            <Text selectable>
              {describePart(name, conflict.latestValues, exam) || t('conflict.removed')}
            </Text>
          </Card>
        ))}
      </Stack>
    </Sheet>
  );
}
