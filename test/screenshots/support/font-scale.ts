import type { Page } from '@playwright/test';

/** The part of React's internal tree that leads from a DOM node to the props of its Text. */
interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Sets the `fontScale` that the dev entry point reports to the app's layouts. */
export function reportFontScale(page: Page, fontScale: number) {
  return page.evaluate((value) => {
    localStorage.setItem('yardlight.fontScale', String(value));
    visualViewport?.dispatchEvent(new Event('resize'));
  }, fontScale);
}

/**
 * Scales the text that is on the page as a phone would, which react-native-web cannot do. Returns
 * the function that restores it.
 */
export async function scaleText(page: Page, fontScale: number) {
  const overrides = await page.evaluateHandle((requestedScale) => {
    const elements = Array.from(document.querySelectorAll('[dir=auto], [dir=auto] span'));
    const scaledStyles = elements.map((element) => {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber')) ?? '';
      let fiber: Fiber | null = Reflect.get(element, fiberKey);
      let maxScale: number | undefined;
      for (; fiber && maxScale === undefined; fiber = fiber.return) {
        const props = fiber.memoizedProps;
        maxScale = props?.allowFontScaling === false ? 1 : props?.maxFontSizeMultiplier;
      }
      const scale = Math.min(requestedScale, maxScale ?? Infinity);
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
      };
    });
    // An animation overrides a style without changing the attributes that React owns.
    return elements.map((element, index) =>
      element.animate([{ ...scaledStyles[index] }], { fill: 'forwards' }),
    );
  }, fontScale);
  return () =>
    overrides.evaluate((animations) => animations.forEach((animation) => animation.cancel()));
}
