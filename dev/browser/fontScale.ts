import { Dimensions } from 'react-native';

let fontScale = 1;

// React Native Web always reports 1. Every listener receives this same object, before React renders.
Dimensions.addEventListener('change', (dimensions) => {
  dimensions.window.fontScale = fontScale;
});

/** Reports the system's text size to the app, as a phone does. It does not resize the glyphs. */
export function setFontScale(value: number): void {
  fontScale = value;
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
