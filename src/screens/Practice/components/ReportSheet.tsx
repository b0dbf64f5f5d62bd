import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MAX_REPORT_COMMENT_LENGTH } from '../../../../engine/src/index.ts';
import { Button } from '../../../components/atoms/Button';
import { ChipGroup } from '../../../components/molecules/ChipGroup';
import { Field } from '../../../components/molecules/Field';
import { TextField } from '../../../components/molecules/TextField';
import { Sheet, type SheetVisibilityProps } from '../../../components/organisms/Sheet';
import { useToast } from '../../../components/organisms/toast/useToast';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { Item } from '../../../services/api/types';
import { reportItem } from '../../../store/practice/reportThunks';
import { selectIsServerReachable } from '../../../store/sync/selectors';

const REASONS = ['wrongKey', 'unclear', 'typo', 'outdated', 'other'] as const;

const reportSchema = z.object({
  reason: z.enum(REASONS),
  comment: z.string().trim().max(MAX_REPORT_COMMENT_LENGTH),
});

interface ReportSheetProps extends SheetVisibilityProps {
  item: Item;
}

/** Closing the sheet keeps the draft. */
export function ReportSheet({ item, isOpen, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation('practice');
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const isServerReachable = useAppSelector(selectIsServerReachable);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { comment: '' },
  });

  const sendReport = handleSubmit(content => {
    dispatch(reportItem(item, content));
    reset();
    onClose();
    showToast({ tone: 'success', message: t(isServerReachable ? 'report.sent' : 'report.queued') });
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('actions.report')}
      footer={<Button label={t('report.send')} onPress={sendReport} />}
    >
      <Controller
        control={control}
        name="reason"
        render={({ field, fieldState }) => (
          <Field
            label={t('report.subtitle')}
            error={fieldState.error && t('report.reasonRequired')}
          >
            <ChipGroup
              label={t('report.subtitle')}
              options={REASONS.map(value => ({ value, label: t(`report.reason.${value}`) }))}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="comment"
        render={({ field, fieldState }) => (
          <TextField
            multiline
            label={t('report.comment')}
            placeholder={t('report.commentPlaceholder')}
            characterLimit={MAX_REPORT_COMMENT_LENGTH}
            value={field.value}
            onChangeText={field.onChange}
            error={
              fieldState.error && t('report.commentTooLong', { limit: MAX_REPORT_COMMENT_LENGTH })
            }
          />
        )}
      />
    </Sheet>
  );
}
