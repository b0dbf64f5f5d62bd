import type { ReactElement } from 'react';

import { useAppSelector } from '../../../hooks/useStore';
import { selectIsPro } from '../../../store/account/selectors';
import { TutorLockedScreen } from '../components/TutorLockedScreen';
import { ThreadList } from './components/ThreadList';

export function TutorThreadsScreen(): ReactElement {
  return useAppSelector(selectIsPro) ? <ThreadList /> : <TutorLockedScreen />;
}
