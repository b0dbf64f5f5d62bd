// react-native-web ignores the phone's text size: `fontScale` is always 1 and text never scales.
import { type ReactNode, useSyncExternalStore } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

declare global {
  /** Changes the simulated text size. For the browser's console and the end-to-end tests. */
  var setFontScale: (fontScale: number) => void;
}

type RenderFunction = (props: TextProps, ref: unknown) => ReactNode;

const listeners = new Set<() => void>();
let currentFontScale = 1;

function subscribeToFontScale(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (fontScale === 1 || props.allowFontScaling === false) {
    return props;
  }
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || fontScale);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

// Both are `forwardRef` components, which React renders by calling their `render` property.
for (const component of [Text, TextInput]) {
  const renderUnscaled: RenderFunction = Reflect.get(component, 'render');
  const ScaledText: RenderFunction = (props, ref) => {
    const fontScale = useSyncExternalStore(subscribeToFontScale, () => currentFontScale);
    return renderUnscaled(scaleTextProps(props, fontScale), ref);
  };
  Object.assign(component, { render: ScaledText });
}

// This listener precedes those of `useWindowDimensions`, which receive the same object.
Dimensions.addEventListener('change', () => {
  Object.assign(Dimensions.get('window'), { fontScale: currentFontScale });
});

globalThis.setFontScale = fontScale => {
  currentFontScale = fontScale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
  listeners.forEach(listener => listener());
};
