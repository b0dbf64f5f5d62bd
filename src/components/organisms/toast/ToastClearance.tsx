import { type ReactElement, useContext, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../atoms/useLayoutSize';
import { ScreenFocusContext } from '../../templates/ScreenFocusContext';
import { type SetFooterHeights, ToastClearanceContext } from './ToastContext';

function FooterMeasurer({
  setFooterHeights,
}: {
  setFooterHeights: SetFooterHeights;
}): ReactElement {
  const id = useId();
  const [height, measureFooter] = useLayoutSize('height');

  useEffect(() => {
    setFooterHeights(heights => ({ ...heights, [id]: height }));
    return () => setFooterHeights(({ [id]: _removedHeight, ...heights }) => heights);
  }, [height, id, setFooterHeights]);

  return (
    <View onLayout={measureFooter} style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]} />
  );
}

/** Keeps a toast above its parent, a footer. It measures only while a toast is shown. */
export function ToastClearance(): ReactElement | null {
  const setFooterHeights = useContext(ToastClearanceContext);
  const isFocused = useContext(ScreenFocusContext);
  return setFooterHeights && isFocused ? (
    <FooterMeasurer setFooterHeights={setFooterHeights} />
  ) : null;
}
