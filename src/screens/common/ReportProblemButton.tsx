import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import { memo, type ReactElement, useState } from 'react';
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

export const ReportProblemButton = memo(function ReportProblemButton({
  item,
  variant = 'chip',
}: ReportProblemButtonProps): ReactElement {
  const { t } = useTranslation('practice');
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const isServerReachable = useAppSelector(selectIsServerReachable);
  // The form is mounted on first use, and then stays mounted to keep its draft.
  const [sheetState, setSheetState] = useState<'unused' | 'open' | 'closed'>('unused');
  const action = {
    icon: MessageSquareWarning,
    label: t('actions.report'),
    onPress: () => setSheetState('open'),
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
      {sheetState !== 'unused' && (
        <ReportSheet
          isOpen={sheetState === 'open'}
          onClose={() => setSheetState('closed')}
          title={t('actions.report')}
          reasonLabel={t('report.reasonLabel')}
          reasons={REASONS.map(value => ({ value, label: t(`report.reason.${value}`) }))}
          onSubmit={sendReport}
        />
      )}
    </>
  );
});
