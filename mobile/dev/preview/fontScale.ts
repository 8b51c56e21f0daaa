import { Dimensions, type TextProps } from "react-native";

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

const TEXT_SELECTOR = "[dir=auto], [dir=auto] span, input, textarea";

let fontScale = 1;

/** react-native-web drops these props before the DOM, so they are read from React's tree. */
function getMaxScale(element: HTMLElement): number {
  const entry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber$"));
  for (let fiber: Fiber | null = entry?.[1]; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleTexts(): void {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  for (const element of elements) element.removeAttribute("data-scaled-text");
  if (fontScale === 1) return;

  const measurements = elements.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, scale: Math.min(fontScale, getMaxScale(element)) };
  });
  for (const { element, fontSize, lineHeight, scale } of measurements) {
    element.style.setProperty("--font-size", `calc(${fontSize} * ${scale})`);
    element.style.setProperty("--line-height", `calc(${lineHeight} * ${scale})`);
    element.setAttribute("data-scaled-text", "");
  }
}

const observer = new MutationObserver(scaleTexts);

// Registered before any component's listener, so useWindowDimensions() sees the emulated value.
Dimensions.addEventListener("change", ({ window }) => {
  window.fontScale = fontScale;
});

/** Emulates the system's text size, which a browser does not have. For layout checks only. */
export function setFontScale(scale: number): void {
  fontScale = scale;
  if (scale === 1) observer.disconnect();
  else observer.observe(document.body, { childList: true, subtree: true });
  window.visualViewport?.dispatchEvent(new Event("resize"));
  scaleTexts();
}
