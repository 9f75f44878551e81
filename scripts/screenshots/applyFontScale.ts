/** The part of React's internal tree that holds the props which react-native-web drops. */
interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Runs in the page, so it can't call other functions of this module. Scales text as a phone's
 * text size setting does, which react-native-web lacks.
 */
export function applyFontScale(fontScale: number): void {
  const selector = '[dir="auto"], [dir="ltr"], input, textarea';
  const texts = [...document.querySelectorAll<HTMLElement>(selector)].map((element) => {
    let scale = fontScale;
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    for (let fiber = fiberEntry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) scale = 1;
      scale = Math.min(scale, fiber.memoizedProps?.maxFontSizeMultiplier ?? scale);
    }
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, scale, fontSize, lineHeight };
  });

  for (const { element, scale, fontSize, lineHeight } of texts) {
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}
