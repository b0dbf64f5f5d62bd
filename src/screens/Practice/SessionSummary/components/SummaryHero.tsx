import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { MasteryRing } from '../../../../components/molecules/MasteryRing';
import { countResults, listMistakes } from '../../../../store/practice/runResults';
import type { EndReason, PracticeRun } from '../../../../store/practice/types';

/** Above this share, "about one in three" would misdescribe the run. */
const MAX_EXPECTED_MISTAKE_SHARE = 0.5;

function getMessageKey(run: PracticeRun): 'flashcards' | 'noMistakes' | 'adaptive' | 'mistakes' {
  const mistakeShare = listMistakes(run).length / countResults(run);
  if (mistakeShare === 0) {
    return run.grades.length > 0 ? 'flashcards' : 'noMistakes';
  }
  return run.kind === 'adaptive' && mistakeShare <= MAX_EXPECTED_MISTAKE_SHARE
    ? 'adaptive'
    : 'mistakes';
}

interface SummaryHeroProps {
  run: PracticeRun;
  endReason: EndReason;
}

export function SummaryHero({ run, endReason }: SummaryHeroProps): ReactElement {
  const { t } = useTranslation('practice', { keyPrefix: 'summary' });
  const total = countResults(run);
  const lapseCount = run.grades.filter(grade => grade === 'again').length;
  const correctCount = total - listMistakes(run).length - lapseCount;
  const caption = t(run.answers.length > 0 ? 'correctCaption' : 'recalledCaption', { total });
  const completedTitleKey = run.focusDomainId === null ? run.kind : 'focus';

  return (
    <Stack align="center">
      <MasteryRing
        size="large"
        tone="onNavy"
        label={`${correctCount} ${caption}`}
        value={correctCount / total}
        text={String(correctCount)}
        caption={caption}
      />
      <Stack gap="xs">
        <Text role="heading" variant="title" tone="onNavy" align="center">
          {t(`title.${endReason === 'completed' ? completedTitleKey : endReason}`)}
        </Text>
        <Text variant="note" tone="onNavyMuted" align="center">
          {t(`message.${getMessageKey(run)}`)}
        </Text>
      </Stack>
    </Stack>
  );
}
