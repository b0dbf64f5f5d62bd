import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import type { Action } from '../../../components/molecules/Action';
import { StateView } from '../../../components/organisms/StateView';
import { Screen } from '../../../components/templates/Screen';
import { usePullToSync } from '../../../hooks/usePullToSync';
import { useAppSelector } from '../../../hooks/useStore';
import type { RouteProps } from '../../../navigation/types';
import { selectEnrolledExams } from '../../../store/exams/selectors';
import { SyncBanner } from '../../common/SyncBanner';
import { EnrollmentCard } from './components/EnrollmentCard';

export function MyExamsScreen({ navigation }: RouteProps<'MyExams'>): ReactElement {
  const { t } = useTranslation('exams', { keyPrefix: 'myExams' });
  const refreshProps = usePullToSync();
  const enrolledExams = useAppSelector(selectEnrolledExams);
  const isEmpty = enrolledExams.length === 0;
  const addAction: Action = {
    label: t('add'),
    icon: Plus,
    onPress: () => navigation.navigate('ExamPicker'),
  };

  return (
    <Screen
      {...refreshProps}
      title={t('title')}
      onBack={navigation.goBack}
      banner={<SyncBanner />}
      footer={isEmpty ? null : <Button {...addAction} />}
    >
      {enrolledExams.map(({ exam, enrollment }) => (
        <EnrollmentCard key={exam.id} exam={exam} enrollment={enrollment} />
      ))}
      {isEmpty && (
        <StateView
          illustration="empty"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={addAction}
        />
      )}
    </Screen>
  );
}
