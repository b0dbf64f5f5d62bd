import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MAX_TUTOR_MESSAGE_LENGTH } from '../../../../../engine/src/index.ts';
import { IconButton } from '../../../../components/atoms/IconButton';
import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import { OfflineNotice } from '../../components/OfflineNotice';
import type { ChatState } from '../hooks/useChat';
import { MessageInput } from './MessageInput';

const MIN_COUNTED_LENGTH = 0.9 * MAX_TUTOR_MESSAGE_LENGTH;

interface ComposerProps {
  chat: ChatState;
  hasQuestion: boolean;
}

export function Composer({ chat, hasQuestion }: ComposerProps): ReactElement {
  const { t } = useTranslation('tutor', { keyPrefix: 'composer' });
  const text = chat.draft.trim();
  const isTooLong = text.length > MAX_TUTOR_MESSAGE_LENGTH;
  const canSend = text !== '' && !isTooLong && !chat.pendingExchange;

  function sendDraft(): void {
    chat.sendMessage(text, null);
    chat.setDraft('');
    Keyboard.dismiss();
  }

  return (
    <>
      {!chat.pendingExchange && <OfflineNotice />}
      {text.length >= MIN_COUNTED_LENGTH && (
        <Text
          role={isTooLong ? 'alert' : undefined}
          variant="captionStrong"
          tone={isTooLong ? 'danger' : 'muted'}
          isTabular
        >
          {t(isTooLong ? 'tooLong' : 'length', {
            length: text.length,
            limit: MAX_TUTOR_MESSAGE_LENGTH,
          })}
        </Text>
      )}
      <Row align="flex-end">
        <MessageInput
          label={t('label')}
          placeholder={t(hasQuestion ? 'questionPlaceholder' : 'standalonePlaceholder')}
          value={chat.draft}
          onChangeText={chat.setDraft}
        />
        <IconButton
          icon={ArrowUp}
          label={t('send')}
          background={canSend ? 'lime' : 'neutral'}
          isDisabled={!canSend}
          onPress={sendDraft}
        />
      </Row>
    </>
  );
}
