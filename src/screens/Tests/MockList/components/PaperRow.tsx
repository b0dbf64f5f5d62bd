import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../../components/molecules/ListRow';
import { useAppSelector } from '../../../../hooks/useStore';
import { formatMinutes, formatPercent } from '../../../../i18n/formatters';
import type { Exam } from '../../../../services/api/types';
import { selectActiveExam } from '../../../../store/exams/selectors';
import { useTestPlan } from '../../hooks/useTestPlan';

interface PaperRowProps {
  section: Exam['sections'][number];
  lastScore: number | undefined;
  isLocked: boolean;
  onPress: () => void;
}

export function PaperRow({ section, lastScore, isLocked, onPress }: PaperRowProps): ReactElement {
  const { t } = useTranslation('tests');
  const plan = useTestPlan('mock', section.code);
  const { domains } = useAppSelector(selectActiveExam);
  const domainNames = domains
    .filter(({ name, sectionCode }) => sectionCode === section.code && name !== section.name)
    .map(({ shortName }) => shortName)
    .join(', ');

  const details = [t('questionCount', { count: plan.itemCount }), formatMinutes(plan.minutes)];
  if (plan.isShortened) {
    details.push(t('mock.shortened'));
  }
  if (lastScore !== undefined) {
    details.push(t('mockList.lastScore', { score: formatPercent(lastScore) }));
  }
  const detailText = details.join(' · ');
  const subtitleLines = section.name.includes(domainNames)
    ? [detailText]
    : [domainNames, detailText];

  return (
    <ListRow
      title={section.name}
      subtitle={subtitleLines.join('\n')}
      accessibilityLabel={[section.name, ...subtitleLines].join(', ')}
      icon={isLocked ? Lock : FileText}
      iconTone={isLocked ? 'neutral' : 'info'}
      onPress={onPress}
    />
  );
}
