import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MAX_REPORT_COMMENT_LENGTH } from '../../../../../engine/src/index.ts';
import { Button } from '../../../../components/atoms/Button';
import { Callout } from '../../../../components/molecules/Callout';
import { CheckboxRow } from '../../../../components/molecules/CheckboxRow';
import { ListGroup } from '../../../../components/molecules/ListGroup';
import { TextField } from '../../../../components/molecules/TextField';
import { Sheet, type SheetVisibilityProps } from '../../../../components/organisms/Sheet';
import { useToast } from '../../../../components/organisms/toast/useToast';
import { useServices } from '../../../../hooks/useServices';
import { getErrorMessage } from '../../../../i18n/getErrorMessage';
import { createTutorReport } from '../../../../services/api/tutorApi';

const reasonSchema = z.enum(['incorrect', 'harmful', 'offensive', 'wrongLanguage', 'other']);
const reportSchema = z.object({
  reason: reasonSchema,
  comment: z.string().trim().max(MAX_REPORT_COMMENT_LENGTH),
});
type ReportValues = z.infer<typeof reportSchema>;

interface ReportSheetProps extends SheetVisibilityProps {
  replyId: string;
}

export function ReportSheet({ replyId, isOpen, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation('tutor', { keyPrefix: 'report' });
  const { apiClient } = useServices();
  const { showToast } = useToast();
  const { control, handleSubmit, reset } = useForm<ReportValues>({
    resolver: zodResolver(reportSchema),
    defaultValues: { comment: '' },
  });
  const reason = useController({ control, name: 'reason' });
  const comment = useController({ control, name: 'comment' });
  const report = useMutation({
    mutationFn: (values: ReportValues) =>
      createTutorReport(apiClient, { messageId: replyId, ...values }),
    onSuccess() {
      onClose();
      reset();
      showToast({ tone: 'success', message: t('sent') });
    },
  });
  const submitReport = handleSubmit(values => report.mutate(values));

  const footer = (
    <>
      {report.isError && <Callout tone="danger" message={getErrorMessage(report.error)} />}
      <Button
        label={t('submit')}
        isDisabled={!reason.field.value}
        isLoading={report.isPending}
        onPress={() => void submitReport()}
      />
    </>
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('title')}
      subtitle={t('subtitle')}
      footer={footer}
    >
      <ListGroup>
        {reasonSchema.options.map(value => (
          <CheckboxRow
            key={value}
            role="radio"
            title={t(`reasons.${value}`)}
            isChecked={reason.field.value === value}
            onChange={() => reason.field.onChange(value)}
          />
        ))}
      </ListGroup>
      <TextField
        label={t('comment')}
        value={comment.field.value}
        onChangeText={comment.field.onChange}
        error={
          comment.fieldState.error && t('commentTooLong', { limit: MAX_REPORT_COMMENT_LENGTH })
        }
        characterLimit={MAX_REPORT_COMMENT_LENGTH}
        multiline
      />
    </Sheet>
  );
}
