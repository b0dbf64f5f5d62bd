import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '../../../../components/molecules/ListGroup';
import { ListRow } from '../../../../components/molecules/ListRow';
import { StateView } from '../../../../components/organisms/StateView';
import { useAppSelector } from '../../../../hooks/useStore';
import type { ThreadContext } from '../../../../store/tutor/slice';
import { createStyles } from '../../../../theme';
import { useIsTallWindow } from '../hooks/useIsTallWindow';
import type { Suggestion } from '../hooks/useSuggestions';

interface ChatEmptyStateProps {
  context: ThreadContext;
  suggestions: Suggestion[];
  isDisabled: boolean;
  onSelect: (suggestion: Suggestion) => void;
}

export function ChatEmptyState({
  context,
  suggestions,
  isDisabled,
  onSelect,
}: ChatEmptyStateProps): ReactElement {
  const { t } = useTranslation('tutor', { keyPrefix: 'welcome' });
  const styles = useStyles();
  const exam = useAppSelector(state => state.exams.examsById[context.examId]?.shortName);
  const kind = context.question ? 'question' : 'standalone';
  // Under a question card, a short window has room only for the suggestions.
  const hasIntroduction = useIsTallWindow() || !context.question;
  return (
    <View style={styles.container}>
      {hasIntroduction && (
        <StateView
          illustration="tutor"
          title={t(`${kind}Title`)}
          message={t(`${kind}Message`, { exam })}
          isCompact
        />
      )}
      <ListGroup title={hasIntroduction ? undefined : t('questionTitle')}>
        {suggestions.map(suggestion => (
          <ListRow
            key={suggestion.label}
            icon={suggestion.icon}
            iconTone={suggestion.tone}
            title={suggestion.label}
            subtitle={suggestion.description}
            accessibilityLabel={suggestion.label}
            isDisabled={isDisabled}
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { flexGrow: 1, paddingTop: spacing.sm, paddingBottom: spacing.lg },
}));
