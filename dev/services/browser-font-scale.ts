import { Dimensions } from 'react-native';

/** A browser has no text size setting, so the screenshot tests store one. Call it before rendering. */
export function applyStoredFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(localStorage.getItem('yardlight.fontScale') ?? 1);
  });
}
