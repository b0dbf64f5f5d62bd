import type { ReactElement } from 'react';

import { useAppSelector } from '../../../hooks/useStore';
import type { RouteProps } from '../../../navigation/types';
import { selectIsPro } from '../../../store/account/selectors';
import { TutorLockedScreen } from '../components/TutorLockedScreen';
import { ExistingChat } from './components/ExistingChat';
import { NewChat } from './components/NewChat';

export function TutorChatScreen({ route }: RouteProps<'TutorChat'>): ReactElement {
  const isPro = useAppSelector(selectIsPro);
  const { threadId, question = null } = route.params;
  if (!isPro) {
    return <TutorLockedScreen />;
  }
  return threadId ? <ExistingChat threadId={threadId} /> : <NewChat question={question} />;
}
