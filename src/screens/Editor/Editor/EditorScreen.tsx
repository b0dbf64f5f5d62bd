import ChartPie from 'lucide-react-native/icons/chart-pie';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Flag from 'lucide-react-native/icons/flag';
import Inbox from 'lucide-react-native/icons/inbox';
import KeyRound from 'lucide-react-native/icons/key-round';
import LibraryBig from 'lucide-react-native/icons/library-big';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { IconButton } from '../../../components/atoms/IconButton';
import { ListGroup } from '../../../components/molecules/ListGroup';
import { ListRow } from '../../../components/molecules/ListRow';
import { NavyScreen } from '../../../components/templates/NavyScreen';
import { usePullToRefetch } from '../../../hooks/usePullToRefetch';
import { useAppSelector } from '../../../hooks/useStore';
import type { RouteProps } from '../../../navigation/types';
import type { InboxReport, ItemFilter } from '../../../services/api/editorApi';
import { selectActiveExam } from '../../../store/exams/selectors';
import { FallbackScreen } from '../components/FallbackScreen';
import { useEditorOverview } from '../hooks/useEditorOverview';
import { ExamSummary } from './components/ExamSummary';

export function EditorScreen({ navigation }: RouteProps<'Editor'>): ReactElement {
  const { t } = useTranslation('editor');
  const activeExamId = useAppSelector(state => selectActiveExam(state).id);
  const [examId, setExamId] = useState(activeExamId);
  const query = useEditorOverview();
  const refreshProps = usePullToRefetch(query.refetch);
  if (!query.data) {
    return <FallbackScreen title={t('home.title')} query={query} />;
  }
  const { openReportCounts } = query.data;

  function openList(filter: ItemFilter): void {
    navigation.navigate('EditorItems', { examId, ...filter });
  }

  function renderInboxRow(kind: InboxReport['kind']): ReactElement {
    const count = openReportCounts[kind];
    return (
      <ListRow
        icon={kind === 'item' ? Flag : Sparkles}
        iconTone={kind === 'item' ? 'danger' : 'tutor'}
        title={t(`home.reports.${kind}`)}
        subtitle={t('home.openReports', { count })}
        onPress={() => navigation.navigate('EditorInbox', { kind })}
      />
    );
  }

  return (
    <NavyScreen
      {...refreshProps}
      title={t('home.title')}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon={Inbox}
          tone="onNavy"
          label={t('inbox.title')}
          onPress={() => navigation.navigate('EditorInbox', { kind: 'item' })}
        />
      }
      footer={
        <Button
          label={t('form.createTitle')}
          icon={Plus}
          onPress={() => navigation.navigate('EditorItemForm', { examId })}
        />
      }
    >
      <ExamSummary overview={query.data} examId={examId} onChangeExam={setExamId} />
      <ListGroup title={t('list.title')}>
        <ListRow
          icon={LibraryBig}
          iconTone="success"
          title={t('home.allTitle')}
          subtitle={t('home.allSubtitle')}
          onPress={() => openList({})}
        />
        <ListRow
          icon={PencilLine}
          iconTone="info"
          title={t('home.draftsTitle')}
          subtitle={t('home.draftsSubtitle')}
          onPress={() => openList({ status: 'draft' })}
        />
        <ListRow
          icon={KeyRound}
          iconTone="warning"
          title={t('home.keysTitle')}
          subtitle={t('home.keysSubtitle')}
          onPress={() => openList({ problem: 'suspectedKey' })}
        />
      </ListGroup>
      <ListGroup title={t('home.tools')}>
        <ListRow
          icon={FileSpreadsheet}
          title={t('transfer.title')}
          subtitle={t('home.transferSubtitle')}
          onPress={() => navigation.navigate('EditorTransfer', { examId })}
        />
        <ListRow
          icon={ChartPie}
          title={t('blueprint.title')}
          subtitle={t('home.blueprintSubtitle')}
          onPress={() => navigation.navigate('EditorBlueprint', { examId })}
        />
      </ListGroup>
      <ListGroup title={t('home.inbox')}>
        {renderInboxRow('item')}
        {renderInboxRow('tutor')}
      </ListGroup>
    </NavyScreen>
  );
}
