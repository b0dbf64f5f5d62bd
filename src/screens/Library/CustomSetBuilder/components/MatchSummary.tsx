import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../../components/atoms/Text';
import type { FormPartProps } from './FormPartProps';

interface MatchSummaryProps extends FormPartProps {
  matchCount: number;
}

export function MatchSummary({ control, matchCount }: MatchSummaryProps): ReactElement {
  const { t } = useTranslation('library');
  const [count, domainIds] = useWatch({ control, name: ['count', 'domainIds'] });

  function getMessage(): string {
    if (domainIds.length === 0) {
      return t('builder.subjectRequired');
    }
    if (matchCount === 0) {
      return t('builder.noMatches');
    }
    const matches = t('sets.matchCount', { count: matchCount });
    return matchCount < count ? t('builder.shortSet', { matches }) : matches;
  }

  return (
    <Text
      variant="captionStrong"
      tone={matchCount < count ? 'warning' : 'heading'}
      align="center"
      accessibilityLiveRegion="polite"
    >
      {getMessage()}
    </Text>
  );
}
