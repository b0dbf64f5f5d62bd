import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type DailyPlan, FREE_DAILY_ANSWER_LIMIT } from '../../../../../engine/src/index.ts';
import { Text } from '../../../../components/atoms/Text';
import { MasteryRing } from '../../../../components/molecules/MasteryRing';
import { useAppSelector } from '../../../../hooks/useStore';
import { selectRemainingAllowance } from '../../../../store/progress/selectors';
import { MAX_COMPACT_FONT_SCALE } from '../../../../theme';

/** A longer fraction, such as "112 / 140", needs smaller type to fit inside the ring. */
const MAX_FULL_SIZE_LENGTH = 7;
const LINE_HEIGHT_DP = 18;

/** Free: answers across all exams against the cap. Pro: this exam's answers against its goal. */
export function DailyCounter({ plan }: { plan: DailyPlan }): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const remainingAllowance = useAppSelector(selectRemainingAllowance);
  const isFree = remainingAllowance !== null;
  const current = isFree ? FREE_DAILY_ANSWER_LIMIT - remainingAllowance : plan.answeredCount;
  const fraction = t('common:fraction', { current, total: plan.goal });
  const caption = t(isFree ? 'plan.freeCaption' : 'plan.goalCaption');

  return (
    <MasteryRing
      label={`${fraction} ${caption}`}
      value={Math.min(1, current / plan.goal)}
      tone="onNavy"
      size="medium"
    >
      <Text
        variant={fraction.length > MAX_FULL_SIZE_LENGTH ? 'captionStrong' : 'button'}
        tone="onNavy"
        align="center"
        style={{ lineHeight: LINE_HEIGHT_DP }}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {`${fraction}\n`}
        <Text variant="footnote" tone="onNavyMuted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {caption}
        </Text>
      </Text>
    </MasteryRing>
  );
}
