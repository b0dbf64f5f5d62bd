import Calendar from 'lucide-react-native/icons/calendar';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Spinner } from '../../../../components/atoms/Spinner';
import { ListGroup } from '../../../../components/molecules/ListGroup';
import { ListRow } from '../../../../components/molecules/ListRow';
import { useChangeTargetDate } from '../../../../hooks/useEnrollments';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { selectLocalDate } from '../../../../store/clock/selectors';
import type { EnrolledExam } from '../../../../store/exams/selectors';
import { activeExamChanged } from '../../../../store/exams/slice';
import { ExamDateSheet } from '../../components/ExamDateSheet';
import { formatExamDate } from '../../formatExamDate';
import { DownloadRow } from './DownloadRow';
import { EnrollmentHeading } from './EnrollmentHeading';
import { RowIcon } from './RowIcon';

export function EnrollmentCard({
  exam,
  enrollment,
}: Pick<EnrolledExam, 'exam' | 'enrollment'>): ReactElement {
  const { t } = useTranslation('exams', { keyPrefix: 'myExams' });
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const localDate = useAppSelector(selectLocalDate);
  const dateChange = useChangeTargetDate();
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const { diagnosticState, diagnosticSessionId } = enrollment;

  function openDiagnostic(): void {
    if (diagnosticState === 'done' && diagnosticSessionId !== null) {
      navigation.navigate('DiagnosticResult', { sessionId: diagnosticSessionId });
      return;
    }
    dispatch(activeExamChanged(exam.id));
    navigation.navigate('DiagnosticIntro');
  }

  return (
    <>
      <ListGroup>
        <EnrollmentHeading exam={exam} enrollment={enrollment} />
        <ListRow
          leading={<RowIcon icon={Calendar} />}
          title={formatExamDate(enrollment.targetDate, localDate)}
          action={dateChange.isPending ? <Spinner /> : undefined}
          isDisabled={dateChange.isPending}
          onPress={() => setIsDateSheetOpen(true)}
        />
        <ListRow
          leading={<RowIcon icon={ClipboardList} />}
          title={t(`diagnostic.${diagnosticState}`)}
          onPress={openDiagnostic}
        />
        <ListRow
          leading={<RowIcon icon={Info} />}
          title={t('about')}
          onPress={() => navigation.navigate('ExamDetail', { examId: exam.id })}
        />
        <DownloadRow examId={exam.id} />
      </ListGroup>
      <ExamDateSheet
        isOpen={isDateSheetOpen}
        onClose={() => setIsDateSheetOpen(false)}
        exam={exam}
        value={enrollment.targetDate}
        onChange={targetDate => dateChange.mutate({ enrollment, targetDate })}
      />
    </>
  );
}
