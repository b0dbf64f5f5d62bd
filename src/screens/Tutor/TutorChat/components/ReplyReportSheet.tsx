import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '../../../../components/organisms/ReportSheet';
import type { SheetVisibilityProps } from '../../../../components/organisms/Sheet';
import { useToast } from '../../../../components/organisms/toast/useToast';
import { useServices } from '../../../../hooks/useServices';
import { createTutorReport } from '../../../../services/api/tutorApi';

const REASONS = ['incorrect', 'harmful', 'offensive', 'wrongLanguage', 'other'] as const;

interface ReplyReportSheetProps extends SheetVisibilityProps {
  replyId: string;
}

export function ReplyReportSheet({ replyId, ...sheetProps }: ReplyReportSheetProps): ReactElement {
  const { t } = useTranslation('tutor', { keyPrefix: 'report' });
  const { apiClient } = useServices();
  const { showToast } = useToast();

  async function sendReport(reason: (typeof REASONS)[number], comment: string): Promise<void> {
    await createTutorReport(apiClient, { messageId: replyId, reason, comment });
    showToast({ message: t('sent') });
  }

  return (
    <ReportSheet
      {...sheetProps}
      title={t('title')}
      subtitle={t('subtitle')}
      reasonLabel={t('reasonLabel')}
      reasons={REASONS.map(value => ({ value, label: t(`reasons.${value}`) }))}
      onSubmit={sendReport}
    />
  );
}
