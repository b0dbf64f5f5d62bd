import ListChecks from 'lucide-react-native/icons/list-checks';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TestPlan } from '../../../../engine/src/index.ts';
import { Badge } from '../../../components/atoms/Badge';
import { Row } from '../../../components/atoms/Row';

interface TestPlanBadgesProps {
  plan: TestPlan;
  timeLabel: string;
}

/** For use on navy. */
export function TestPlanBadges({ plan, timeLabel }: TestPlanBadgesProps): ReactElement {
  const { t } = useTranslation('tests');
  return (
    <Row shouldWrap>
      <Badge
        tone="onNavy"
        icon={ListChecks}
        label={t('questionCount', { count: plan.itemCount })}
      />
      <Badge tone="onNavy" icon={Timer} label={timeLabel} />
      {plan.isShortened && <Badge tone="warning" label={t('mock.shortened')} />}
    </Row>
  );
}
