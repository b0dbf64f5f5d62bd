import type { ReactElement } from 'react';

import { Stack } from '../../../../components/atoms/Stack';
import type { PendingExchange } from '../hooks/useChat';
import { useRevealedText } from '../hooks/useRevealedText';
import { FailureCard } from './FailureCard';
import { LearnerBubble } from './LearnerBubble';
import { TutorBubble } from './TutorBubble';

function StreamedReply({ text }: { text: string }): ReactElement {
  return <TutorBubble text={useRevealedText(text)} />;
}

export function PendingExchangeView({ exchange }: { exchange: PendingExchange }): ReactElement {
  const { message, streamedText } = exchange;
  return (
    <Stack>
      <LearnerBubble text={message.text} />
      {streamedText === null ? (
        <FailureCard exchange={exchange} />
      ) : (
        <StreamedReply text={streamedText} />
      )}
    </Stack>
  );
}
