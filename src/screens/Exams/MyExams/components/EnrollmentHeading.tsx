import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../../components/atoms/Badge';
import { Button } from '../../../../components/atoms/Button';
import { IconButton } from '../../../../components/atoms/IconButton';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { Callout } from '../../../../components/molecules/Callout';
import { ExamIconTile } from '../../../../components/molecules/ExamIconTile';
import { ConfirmDialog } from '../../../../components/organisms/ConfirmDialog';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { type EnrolledExam, selectActiveExam } from '../../../../store/exams/selectors';
import { activeExamChanged } from '../../../../store/exams/slice';
import { selectOpenTestRun } from '../../../../store/testRuns/selectors';
import { useTheme } from '../../../../theme';
import { useRemoveEnrollment } from '../hooks/useRemoveEnrollment';

/** The exam's name, with the controls that switch to it and remove it. */
export function EnrollmentHeading({
  exam,
  enrollment,
}: Pick<EnrolledExam, 'exam' | 'enrollment'>): ReactElement {
  const { t } = useTranslation('exams', { keyPrefix: 'myExams' });
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { spacing } = useTheme();
  const isActive = useAppSelector(state => selectActiveExam(state).id === exam.id);
  const hasRunningMock = useAppSelector(
    state => selectOpenTestRun(state, exam.id, 'mock') !== undefined,
  );
  const removal = useRemoveEnrollment();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const examName = { exam: exam.shortName };

  function switchExam(): void {
    dispatch(activeExamChanged(exam.id));
    navigation.popToTop();
  }

  return (
    <Stack style={{ paddingVertical: spacing.lg }}>
      <Row gap="md" style={{ marginRight: -spacing.md }}>
        <ExamIconTile field={exam.field} />
        <Stack gap="none" isFlexible>
          <Row shouldWrap style={{ rowGap: 0 }}>
            <Text role="heading" variant="heading" style={{ flexShrink: 1 }}>
              {exam.family?.name ?? exam.shortName}
            </Text>
            {isActive && <Badge tone="lime" label={t('active')} />}
          </Row>
          <Text variant="caption">{exam.tagline}</Text>
        </Stack>
        <IconButton
          icon={Trash}
          tone="muted"
          label={t('removeLabel', examName)}
          onPress={() => setIsDialogOpen(true)}
        />
      </Row>
      {!isActive && (
        <Button
          variant="outline"
          icon={ArrowLeftRight}
          label={t('switch', examName)}
          isCompact
          onPress={switchExam}
        />
      )}
      <ConfirmDialog
        isOpen={isDialogOpen}
        icon={Trash}
        title={t('removeTitle', examName)}
        message={t('removeMessage')}
        confirmLabel={t('remove')}
        isDestructive
        isLoading={removal.isPending}
        onConfirm={() => removal.mutate(enrollment, { onError: () => setIsDialogOpen(false) })}
        onCancel={() => setIsDialogOpen(false)}
      >
        {hasRunningMock && (
          <Callout
            tone="warning"
            icon={Timer}
            title={t('runningMockTitle', examName)}
            message={t('runningMockMessage')}
          />
        )}
      </ConfirmDialog>
    </Stack>
  );
}
