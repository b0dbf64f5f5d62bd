import type { ReactElement } from 'react';

import { Chip } from '../../../../components/atoms/Chip';
import { ChipRow } from '../../../../components/molecules/ChipRow';
import { Screen } from '../../../../components/templates/Screen';
import { useDiscardGuard } from '../../../../hooks/useDiscardGuard';
import { useAppSelector } from '../../../../hooks/useStore';
import type { TutorLanguage } from '../../../../services/api/tutorApi';
import { selectUser } from '../../../../store/account/selectors';
import type { ThreadContext } from '../../../../store/tutor/slice';
import { useTutorQuota } from '../../hooks/useTutorQuota';
import { useChat } from '../hooks/useChat';
import { useReplyLanguage } from '../hooks/useReplyLanguage';
import { type Suggestion, useSuggestions } from '../hooks/useSuggestions';
import { ChatEmptyState } from './ChatEmptyState';
import { ChatHeader } from './ChatHeader';
import { Composer } from './Composer';
import { ConsentScreen } from './ConsentScreen';
import { ExchangeList } from './ExchangeList';
import { LimitNotice } from './LimitNotice';

interface ChatProps {
  context: ThreadContext;
  threadLanguage?: TutorLanguage;
}

export function Chat({ context, threadLanguage }: ChatProps): ReactElement {
  const hasConsent = useAppSelector(state => selectUser(state).tutorConsentAt !== null);
  const quota = useTutorQuota();
  const replyLanguage = useReplyLanguage(context, threadLanguage);
  const chat = useChat(context, replyLanguage.language);
  const { discardDialog } = useDiscardGuard(chat.draft.trim() !== '');
  const suggestions = useSuggestions(context).filter(suggestion =>
    chat.exchanges.every(({ message }) => message.text !== suggestion.message),
  );
  const sendSuggestion = ({ message, intent }: Suggestion): void =>
    chat.sendMessage(message, intent);

  const header = <ChatHeader quota={quota} replyLanguage={replyLanguage} />;
  if (!hasConsent) {
    return <ConsentScreen header={header} overlay={discardDialog} />;
  }

  const isAtLimit = quota?.remainingCount === 0;
  const isAwaitingFollowUp =
    chat.exchanges.length > 0 && !chat.pendingExchange && chat.draft === '';
  const footer = isAtLimit ? (
    <LimitNotice resetsAt={quota.resetsAt} />
  ) : (
    <>
      {isAwaitingFollowUp && suggestions.length > 0 && (
        <ChipRow isScrollable>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion.label}
              label={suggestion.label}
              onPress={() => sendSuggestion(suggestion)}
            />
          ))}
        </ChipRow>
      )}
      <Composer chat={chat} hasQuestion={context.question !== null} />
    </>
  );
  const emptyState = (
    <ChatEmptyState
      context={context}
      suggestions={suggestions}
      isDisabled={isAtLimit}
      onSelect={sendSuggestion}
    />
  );

  return (
    <Screen header={header} footer={footer} overlay={discardDialog} isScrollable={false}>
      <ExchangeList context={context} chat={chat} emptyState={emptyState} />
    </Screen>
  );
}
