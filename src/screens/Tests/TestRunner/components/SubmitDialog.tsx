import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '../../../../components/molecules/Callout';
import { ConfirmDialog } from '../../../../components/organisms/ConfirmDialog';
import type { TestKind } from '../../../../store/testRuns/types';
import type { ItemStatus } from '../runnerState';

interface SubmitDialogProps {
  isOpen: boolean;
  kind: TestKind;
  statuses: ItemStatus[];
  onShowItem: (itemIndex: number) => void;
  onConfirm: () => void;
  onCancel: () => void;
}

export function SubmitDialog({
  kind,
  statuses,
  onShowItem,
  ...dialogProps
}: SubmitDialogProps): ReactElement {
  const { t } = useTranslation('tests', { keyPrefix: 'submitDialog' });
  const unansweredCount = statuses.filter(status => !status.isAnswered).length;
  const flaggedCount = statuses.filter(status => status.isFlagged).length;
  const firstUnanswered = statuses.find(status => !status.isAnswered);
  const answerAction = firstUnanswered && {
    label: t('showUnanswered'),
    onPress: () => onShowItem(firstUnanswered.itemIndex),
  };

  return (
    <ConfirmDialog
      {...dialogProps}
      icon={ClipboardCheck}
      title={t('title')}
      message={unansweredCount > 0 ? t('unanswered', { count: unansweredCount }) : t('complete')}
      recommendedAction={answerAction}
      confirmLabel={t(unansweredCount > 0 ? 'confirmIncomplete' : 'confirm')}
      cancelLabel={unansweredCount > 0 ? undefined : t('cancel')}
    >
      {kind === 'diagnostic' && unansweredCount > 0 && (
        <Callout tone="warning" title={t('onceTitle')} message={t('onceMessage')} />
      )}
      {flaggedCount > 0 && (
        <Callout tone="warning" icon={Flag} message={t('flagged', { count: flaggedCount })} />
      )}
    </ConfirmDialog>
  );
}
