import Calendar from 'lucide-react-native/icons/calendar';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Spinner } from '../../../../components/atoms/Spinner';
import { ListGroup } from '../../../../components/molecules/ListGroup';
import { ListRow } from '../../../../components/molecules/ListRow';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { selectLocalDate } from '../../../../store/clock/selectors';
import type { EnrolledExam } from '../../../../store/exams/selectors';
import { activeExamChanged } from '../../../../store/exams/slice';
import { useExamDateEditor } from '../../../common/useExamDateEditor';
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
  const { dateSheet, openDateSheet, isSaving } = useExamDateEditor(exam, enrollment);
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
          action={isSaving ? <Spinner /> : undefined}
          isDisabled={isSaving}
          onPress={openDateSheet}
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
      {dateSheet}
    </>
  );
}
