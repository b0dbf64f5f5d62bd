import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { allocateByBlueprint } from '../../../../../engine/src/index.ts';
import { ProgressBar } from '../../../../components/atoms/ProgressBar';
import { Text } from '../../../../components/atoms/Text';
import { ListGroup } from '../../../../components/molecules/ListGroup';
import type { EditorBlueprint } from '../../../../services/api/editorApi';
import type { Exam } from '../../../../services/api/types';
import { type BlueprintValues, parsePercentInput } from '../blueprintValues';
import { PercentRow } from './PercentRow';

interface WeightFieldsProps {
  control: Control<BlueprintValues>;
  exam: Exam;
  blueprint: EditorBlueprint;
}

export function WeightFields({ control, exam, blueprint }: WeightFieldsProps): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'blueprint' });
  const weights = useWatch({ control, name: 'domains' }).map(domain =>
    Math.max(0, parsePercentInput(domain.blueprintWeight)),
  );
  const neededCounts = weights.some(weight => weight > 0)
    ? allocateByBlueprint(weights, blueprint.mockItemCount)
    : [];

  return (
    <ListGroup
      title={t('weights')}
      footnote={t('weightsFootnote', { itemCount: blueprint.mockItemCount })}
    >
      {blueprint.domains.map(({ id, name, publishedItemCount }, index) => {
        const shortName = exam.domains.find(domain => domain.id === id)?.shortName ?? name;
        const neededCount = neededCounts[index] ?? 0;
        const isShort = publishedItemCount < neededCount;
        const supplyText = t('supply', { publishedItemCount, neededCount });
        return (
          <PercentRow
            key={id}
            control={control}
            name={`domains.${index}.blueprintWeight`}
            label={t('weightOf', { name: shortName })}
          >
            <Text variant="bodyStrong">{shortName}</Text>
            <ProgressBar
              label={supplyText}
              value={isShort ? publishedItemCount / neededCount : 1}
              tone={isShort ? 'warning' : 'success'}
            />
            <Text variant="caption" tone={isShort ? 'warning' : 'muted'}>
              {supplyText}
            </Text>
          </PercentRow>
        );
      })}
    </ListGroup>
  );
}
