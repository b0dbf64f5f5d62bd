import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { Screen } from '../../../components/templates/Screen';
import type { RouteProps } from '../../../navigation/types';
import { EMPTY_ANSWER_DRAFT, parseAnswerDraft } from '../../../utils/answerDraft';
import { FallbackScreen } from '../components/FallbackScreen';
import { ItemPreview } from '../components/ItemPreview';
import { getEditorExam, useEditorOverview } from '../hooks/useEditorOverview';

export function EditorPreviewScreen({
  navigation,
  route,
}: RouteProps<'EditorPreview'>): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'preview' });
  const { examId, content } = route.params;
  const query = useEditorOverview();
  const [draft, setDraft] = useState(EMPTY_ANSWER_DRAFT);
  const [isGraded, setIsGraded] = useState(false);
  if (!query.data) {
    return <FallbackScreen title={t('title')} query={query} />;
  }

  const answer = parseAnswerDraft(content.type, draft);
  const correctAnswer = content.numericAnswer ?? content.correctKeys;

  function resetAnswer(): void {
    setDraft(EMPTY_ANSWER_DRAFT);
    setIsGraded(false);
  }

  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      onBack={navigation.goBack}
      footer={
        isGraded ? (
          <Button label={t('reset')} variant="outline" onPress={resetAnswer} />
        ) : (
          <Button label={t(answer === null ? 'show' : 'check')} onPress={() => setIsGraded(true)} />
        )
      }
    >
      <ItemPreview
        exam={getEditorExam(query.data, examId)}
        content={content}
        draft={draft}
        onChangeDraft={setDraft}
        submittedAnswer={isGraded ? (answer ?? correctAnswer) : undefined}
      />
    </Screen>
  );
}
