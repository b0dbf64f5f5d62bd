import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { validateBlueprint } from '../../../../../engine/src/index.ts';
import { Badge } from '../../../../components/atoms/Badge';
import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import {
  type BlueprintValues,
  convertValuesToBlueprint,
  formatPercentInput,
} from '../blueprintValues';

export function WeightTotal({ control }: { control: Control<BlueprintValues> }): ReactElement {
  const { t } = useTranslation('editor');
  const [domains, passThreshold, bandCuts] = useWatch({
    control,
    name: ['domains', 'passThreshold', 'bandCuts'],
  });
  const blueprint = convertValuesToBlueprint({ domains, passThreshold, bandCuts });
  const total = blueprint.domains.reduce((sum, domain) => sum + domain.blueprintWeight, 0);
  const isValid = !validateBlueprint(blueprint).some(
    ({ code }) => code === 'weights_must_total_one',
  );
  return (
    <Row justify="space-between" aria-live="polite" collapsable={false} shouldWrap>
      <Text variant="noteStrong" tone={isValid ? 'text' : 'danger'}>
        {t(isValid ? 'blueprint.total' : 'blueprintIssue.weights_must_total_one')}
      </Text>
      <Badge
        label={`${formatPercentInput(total)}%`}
        tone={isValid ? 'success' : 'danger'}
        icon={isValid ? Check : TriangleAlert}
      />
    </Row>
  );
}
