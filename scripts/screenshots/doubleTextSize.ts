/**
 * Runs in the page. Approximates the phone's 200% text size, which react-native-web lacks.
 * It cannot apply `maxFontSizeMultiplier` or change `fontScale`, so it shows the worst case.
 */
export function doubleTextSize(): void {
  const texts = [
    ...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="ltr"], input, textarea'),
  ]
    .map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    })
    .filter(({ fontFamily }) => !/material/i.test(fontFamily));

  for (const { element, fontSize, lineHeight } of texts) {
    element.style.fontSize = `calc(${fontSize} * 2)`;
    if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * 2)`;
  }
}
