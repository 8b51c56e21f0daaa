import { darkTheme, lightTheme, tones } from "./theme";

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const colorPairs = [
  ...Object.values(tones).flatMap(({ container, content }) =>
    [content, "text", "textSecondary"].map(foreground => [foreground, container]),
  ),
  ...["text", "textSecondary", "primary", "error"].map(foreground => [foreground, "background"]),
  ["onPrimary", "primary"],
  ["onBreak", "break"],
  ["onInsight", "insight"],
  ["onError", "error"],
  ["onInverseSurface", "inverseSurface"],
  ["inversePrimary", "inverseSurface"],
];

test.each([
  ["light", lightTheme],
  ["dark", darkTheme],
])("text in the %s theme meets WCAG AA contrast", (_name, { colors }) => {
  const failingPairs = colorPairs.filter(
    ([foreground, background]) => getContrastRatio(colors[foreground], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
