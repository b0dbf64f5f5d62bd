import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { MAX_REPORT_COMMENT_LENGTH } from '../../../engine/src/index.ts';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { Button } from '../atoms/Button';
import { Callout } from '../molecules/Callout';
import { ChipGroup } from '../molecules/ChipGroup';
import { Field } from '../molecules/Field';
import type { Option } from '../molecules/Option';
import { TextField } from '../molecules/TextField';
import { Sheet, type SheetVisibilityProps } from './Sheet';

const reportSchema = v.object({
  reason: v.pipe(v.string(), v.nonEmpty()),
  comment: v.pipe(v.string(), v.trim(), v.maxLength(MAX_REPORT_COMMENT_LENGTH)),
});

interface ReportSheetProps<Reason extends string> extends SheetVisibilityProps {
  title: string;
  subtitle?: string;
  reasonLabel: string;
  reasons: Option<Reason>[];
  /** A rejection is shown in the sheet, which stays open. */
  onSubmit: (reason: Reason, comment: string) => Promise<void> | void;
}

/** The form that reports content to the editors. Closing the sheet keeps the draft. */
export function ReportSheet<Reason extends string>({
  reasonLabel,
  reasons,
  onSubmit,
  ...sheetProps
}: ReportSheetProps<Reason>): ReactElement {
  const { t } = useTranslation('common', { keyPrefix: 'report' });
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: valibotResolver(reportSchema),
    defaultValues: { reason: '', comment: '' },
  });
  const { field: reason } = useController({ control, name: 'reason' });
  const { field: comment } = useController({ control, name: 'comment' });
  const { errors, isSubmitting } = formState;

  const submitReport = handleSubmit(async values => {
    const selectedReason = reasons.find(({ value }) => value === values.reason);
    if (!selectedReason) {
      return;
    }
    try {
      await onSubmit(selectedReason.value, values.comment);
      reset();
      sheetProps.onClose();
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  const footer = (
    <>
      {errors.root?.message ? <Callout tone="danger" message={errors.root.message} /> : null}
      <Button label={t('send')} isLoading={isSubmitting} onPress={submitReport} />
    </>
  );

  return (
    <Sheet {...sheetProps} footer={footer}>
      <Field label={reasonLabel} error={errors.reason && t('reasonRequired')}>
        <ChipGroup
          label={reasonLabel}
          options={reasons}
          value={reason.value}
          onChange={reason.onChange}
        />
      </Field>
      <TextField
        multiline
        label={t('comment')}
        placeholder={t('commentPlaceholder')}
        characterLimit={MAX_REPORT_COMMENT_LENGTH}
        value={comment.value}
        onChangeText={comment.onChange}
        error={errors.comment && t('commentTooLong', { limit: MAX_REPORT_COMMENT_LENGTH })}
      />
    </Sheet>
  );
}
