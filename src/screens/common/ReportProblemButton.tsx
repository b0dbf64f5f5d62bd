import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/atoms/Button';
import { Chip } from '../../components/atoms/Chip';
import { ReportSheet } from '../../components/organisms/ReportSheet';
import { useToast } from '../../components/organisms/toast/useToast';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { Item } from '../../services/api/types';
import { reportItem } from '../../store/practice/reportThunks';
import { selectIsServerReachable } from '../../store/sync/selectors';

const REASONS = ['wrongKey', 'unclear', 'typo', 'outdated', 'other'] as const;

interface ReportProblemButtonProps {
  item: Item;
  variant?: 'chip' | 'link';
}

export function ReportProblemButton({
  item,
  variant = 'chip',
}: ReportProblemButtonProps): ReactElement {
  const { t } = useTranslation('practice');
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const isServerReachable = useAppSelector(selectIsServerReachable);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const action = {
    icon: MessageSquareWarning,
    label: t('actions.report'),
    onPress: () => setIsSheetOpen(true),
  };

  function sendReport(reason: (typeof REASONS)[number], comment: string): void {
    dispatch(reportItem(item, { reason, comment }));
    showToast({ message: t(isServerReachable ? 'report.sent' : 'report.queued') });
  }

  return (
    <>
      {variant === 'chip' ? (
        <Chip {...action} />
      ) : (
        <Button
          {...action}
          variant="link"
          tone="muted"
          isCompact
          style={{ alignSelf: 'flex-start' }}
        />
      )}
      <ReportSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('actions.report')}
        reasonLabel={t('report.reasonLabel')}
        reasons={REASONS.map(value => ({ value, label: t(`report.reason.${value}`) }))}
        onSubmit={sendReport}
      />
    </>
  );
}
