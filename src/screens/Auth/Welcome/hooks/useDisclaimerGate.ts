import { useRef, useState } from 'react';

import { useServices } from '../../../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { settingsChanged } from '../../../../store/settings/slice';
import { formatIsoTime } from '../../../../utils/localDate';
import type { DisclaimerSheetProps } from '../components/DisclaimerSheet';

interface DisclaimerGate {
  /** Runs `action` now if the disclaimer was accepted, and otherwise once it is. */
  runAfterAcceptance(action: () => void): void;
  sheetProps: DisclaimerSheetProps;
}

/** Opens the disclaimer at first launch, and again before each sign-in until it is accepted. */
export function useDisclaimerGate(): DisclaimerGate {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const isAccepted = useAppSelector(state => state.settings.disclaimerAcceptedAt !== null);
  const [isOpen, setIsOpen] = useState(!isAccepted);
  const pendingActionRef = useRef<() => void>(null);

  function runAfterAcceptance(action: () => void): void {
    if (isAccepted) {
      action();
      return;
    }
    pendingActionRef.current = action;
    setIsOpen(true);
  }

  function acceptDisclaimer(): void {
    dispatch(settingsChanged({ disclaimerAcceptedAt: formatIsoTime(clock.now()) }));
    setIsOpen(false);
    pendingActionRef.current?.();
  }

  return {
    runAfterAcceptance,
    sheetProps: { isOpen, onAccept: acceptDisclaimer, onClose: () => setIsOpen(false) },
  };
}
