import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { IconButton } from '../../../components/atoms/IconButton';
import { Row } from '../../../components/atoms/Row';
import { SegmentedControl } from '../../../components/molecules/SegmentedControl';
import { Toolbar } from '../../../components/molecules/Toolbar';
import { Screen } from '../../../components/templates/Screen';
import { TabScrollView } from '../../../components/templates/TabScrollView';
import { formatDate } from '../../../i18n/formatters';
import type { RouteProps } from '../../../navigation/types';
import { FallbackScreen } from '../components/FallbackScreen';
import { ItemPreview } from '../components/ItemPreview';
import { ReportList } from '../components/ReportList';
import { StatusBadge } from '../components/StatusBadge';
import { StatusButton } from '../components/StatusButton';
import { useEditorItem } from '../hooks/useEditorItems';
import { getEditorExam, useEditorOverview } from '../hooks/useEditorOverview';
import { StatisticsTab } from './components/StatisticsTab';

const TABS = ['question', 'statistics', 'reports'] as const;

export function EditorItemScreen({ navigation, route }: RouteProps<'EditorItem'>): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const { itemId } = route.params;
  const [tab, setTab] = useState<(typeof TABS)[number]>('question');
  const overviewQuery = useEditorOverview();
  const itemQuery = useEditorItem(itemId);
  if (!itemQuery.data) {
    return <FallbackScreen title={t('field.stem')} query={itemQuery} />;
  }
  if (!overviewQuery.data) {
    return <FallbackScreen title={t('field.stem')} query={overviewQuery} />;
  }

  const item = itemQuery.data;
  const { examId, content, status } = item;
  return (
    <Screen
      title={item.externalId}
      subtitle={t('detail.revision', { revision: item.revision, date: formatDate(item.updatedAt) })}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon={Eye}
          label={t('preview.title')}
          onPress={() => navigation.navigate('EditorPreview', { examId, content })}
        />
      }
      isScrollable={false}
      footer={
        <Row>
          <StatusButton
            key={status}
            itemIds={[itemId]}
            status={status === 'published' ? 'retired' : 'published'}
            variant="outline"
          />
          <Button
            label={t('common:edit')}
            icon={Pencil}
            isFlexible
            onPress={() => navigation.navigate('EditorItemForm', { examId, item })}
          />
        </Row>
      }
    >
      <Toolbar>
        <SegmentedControl
          role="tab"
          label={t('detail.view')}
          options={TABS.map(value => ({
            value,
            label: t(`detail.${value}`, { count: item.openReportCount }),
          }))}
          value={tab}
          onChange={setTab}
        />
      </Toolbar>
      {tab === 'reports' ? (
        <ReportList filter={{ kind: 'item', isResolved: false, itemId }} />
      ) : (
        <TabScrollView key={tab}>
          {tab === 'statistics' ? (
            <StatisticsTab item={item} />
          ) : (
            <ItemPreview
              exam={getEditorExam(overviewQuery.data, examId)}
              content={content}
              submittedAnswer={content.numericAnswer ?? content.correctKeys}
              tags={<StatusBadge status={status} />}
            />
          )}
        </TabScrollView>
      )}
    </Screen>
  );
}
