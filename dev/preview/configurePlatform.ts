// The preview entry imports this module first: libraries read these values as they load.
import { BackHandler, Platform, TextInput } from 'react-native';

// Below 0.87, gifted-charts loads react-native-linear-gradient, which has no browser build.
Object.assign(Platform, { constants: { reactNativeVersion: { major: 0, minor: 87, patch: 0 } } });

// The bottom sheet calls `currentlyFocusedInput`; react-native-web has only its former name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// The bottom sheet identifies an input with `findNodeHandle`, which react-native-web lacks. It then
// tries this method, and logs a warning if that is missing too.
for (const inputClass of [HTMLInputElement, HTMLTextAreaElement]) {
  Object.assign(inputClass.prototype, {
    getScrollableNode(this: HTMLElement) {
      return this;
    },
  });
}

// Escape stands in for Android's back button: the latest listener that returns true consumes it.
const backListeners = new Set<() => boolean | null | undefined>();

BackHandler.addEventListener = (_eventName, listener) => {
  const notifyListener = (): boolean | null | undefined =>
    listener({ type: 'hardwareBackPress', timeStamp: Date.now() });
  backListeners.add(notifyListener);
  return { remove: () => backListeners.delete(notifyListener) };
};

document.addEventListener('keydown', event => {
  if (event.key === 'Escape') {
    [...backListeners].reverse().some(notifyListener => notifyListener());
  }
});

// react-native-svg's browser build spells this attribute with a hyphen. React sets it correctly,
// but its development build logs an error for the spelling.
const logError = console.error;
console.error = (...values: unknown[]) => {
  if (values[1] !== 'transform-origin') {
    logError(...values);
  }
};
