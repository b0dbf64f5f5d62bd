import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteProps } from '../../../navigation/types';
import { FallbackScreen } from '../components/FallbackScreen';
import { useBlueprint } from '../hooks/useBlueprint';
import { getEditorExam, useEditorOverview } from '../hooks/useEditorOverview';
import { BlueprintForm } from './components/BlueprintForm';

export function EditorBlueprintScreen({ route }: RouteProps<'EditorBlueprint'>): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'blueprint' });
  const { examId } = route.params;
  const overviewQuery = useEditorOverview();
  const blueprintQuery = useBlueprint(examId);
  if (!blueprintQuery.data) {
    return <FallbackScreen title={t('title')} query={blueprintQuery} />;
  }
  if (!overviewQuery.data) {
    return <FallbackScreen title={t('title')} query={overviewQuery} />;
  }
  return (
    <BlueprintForm
      exam={getEditorExam(overviewQuery.data, examId)}
      blueprint={blueprintQuery.data}
    />
  );
}
