import type { ReactElement } from 'react';

import { useAppSelector } from '../hooks/useStore';
import { selectHasEnrollment } from '../store/exams/selectors';
import { HomeDrawer } from './drawer/HomeDrawer';

export function MainScreen(): ReactElement | null {
  return useAppSelector(selectHasEnrollment) ? <HomeDrawer /> : null;
}
