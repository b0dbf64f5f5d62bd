import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { Row } from '../../../components/atoms/Row';
import { Screen } from '../../../components/templates/Screen';
import { useStartPractice } from '../../../hooks/useStartPractice';
import { useAppSelector } from '../../../hooks/useStore';
import type { RouteProps } from '../../../navigation/types';
import { startQuestion } from '../../../store/practice/queueThunks';
import { selectHiddenKeyReason } from '../../../store/practice/selectors';
import { AskTutorButton } from '../components/AskTutorButton';
import { BookmarkButton } from '../components/BookmarkButton';
import { QuestionPreview } from './components/QuestionPreview';
import { QuestionSolution } from './components/QuestionSolution';

export function QuestionDetailScreen({
  navigation,
  route,
}: RouteProps<'QuestionDetail'>): ReactElement {
  const { t } = useTranslation('practice', { keyPrefix: 'detail' });
  const { item, answer } = route.params;
  const { startPractice, isStarting } = useStartPractice();
  const hiddenKeyReason = useAppSelector(state => selectHiddenKeyReason(state, item));
  const headerProps = {
    title: t('title'),
    onBack: navigation.goBack,
    actions: <BookmarkButton item={item} />,
  };

  if (hiddenKeyReason === 'inOpenTest') {
    return (
      <Screen {...headerProps}>
        <QuestionPreview item={item} reason={hiddenKeyReason} />
      </Screen>
    );
  }

  // A question that was skipped in a submitted test is unseen too, but its report shows the key.
  if (hiddenKeyReason === 'unseen' && answer === undefined) {
    const practiceButton = (
      <Button
        label={t('practice')}
        isLoading={isStarting}
        onPress={() => startPractice(startQuestion(item.id))}
      />
    );
    return (
      <Screen {...headerProps} footer={practiceButton}>
        <QuestionPreview item={item} reason={hiddenKeyReason} />
      </Screen>
    );
  }

  return (
    <Screen
      {...headerProps}
      footer={
        <Row>
          <AskTutorButton item={item} answer={answer ?? null} />
        </Row>
      }
    >
      <QuestionSolution {...route.params} />
    </Screen>
  );
}
