import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '../../../components/molecules/Callout';
import { ListSkeleton } from '../../../components/molecules/ListSkeleton';
import { ErrorState } from '../../../components/organisms/ErrorState';
import { NavyScreen } from '../../../components/templates/NavyScreen';
import { Screen } from '../../../components/templates/Screen';
import { useExamCatalog } from '../../../hooks/useExamCatalog';
import { useAppSelector } from '../../../hooks/useStore';
import type { RouteProps } from '../../../navigation/types';
import { selectEnrolledExam } from '../../../store/exams/selectors';
import { QueryFallback } from '../../common/QueryFallback';
import { BasisList } from './components/BasisList';
import { BlueprintCard } from './components/BlueprintCard';
import { ExamHero } from './components/ExamHero';
import { ExamStats } from './components/ExamStats';
import { FormatList } from './components/FormatList';
import { LevelSwitch } from './components/LevelSwitch';
import { NotesCard } from './components/NotesCard';

export function ExamDetailScreen({ navigation, route }: RouteProps<'ExamDetail'>): ReactElement {
  const { t } = useTranslation(['exams', 'app']);
  const { examId } = route.params;
  const enrolledExam = useAppSelector(state => selectEnrolledExam(state, examId));
  const catalogQuery = useExamCatalog({ isEnabled: !enrolledExam });
  const exam = enrolledExam?.exam ?? catalogQuery.data?.find(({ id }) => id === examId);
  const headerProps = { title: t('detail.title'), onBack: navigation.goBack };

  if (!exam) {
    return (
      <Screen {...headerProps}>
        {catalogQuery.data ? (
          <ErrorState illustration="search" message={t('app:errors.notFound')} />
        ) : (
          <QueryFallback query={catalogQuery} skeleton={<ListSkeleton rowCount={6} />} />
        )}
      </Screen>
    );
  }

  return (
    <NavyScreen {...headerProps} hero={<ExamHero exam={exam} />}>
      <ExamStats exam={exam} enrolledExam={enrolledExam} />
      <LevelSwitch
        exam={exam}
        catalog={catalogQuery.data ?? []}
        onChange={levelId => navigation.setParams({ examId: levelId })}
      />
      <BlueprintCard domains={exam.domains} />
      <NotesCard title={t('scoring.title')} summary={exam.scoringSummary} notes={exam.notes} />
      {exam.notCovered.length > 0 && (
        <NotesCard title={t('scoring.notCovered')} notes={exam.notCovered} />
      )}
      <FormatList exam={exam} />
      <BasisList exam={exam} />
      <Callout tone="neutral" message={t('detail.notAffiliated', { authority: exam.authority })} />
    </NavyScreen>
  );
}
