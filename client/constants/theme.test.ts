import { type ColorName, DARK_THEME, LIGHT_THEME } from "@/constants/theme";

const TONES = ["primary", "training", "class", "offSite", "warning", "danger", "neutral"] as const;
const TEXT_ON_BACKGROUND: [ColorName, ColorName][] = [
  ["text", "page"],
  ["text", "selectedSegment"],
  ["secondaryText", "page"],
  ["secondaryText", "border"],
  ["onPrimary", "primary"],
  ...TONES.flatMap((tone): [ColorName, ColorName][] => [
    [tone, `${tone}Tint`],
    [tone, "card"],
  ]),
];

/** The relative luminance of WCAG 2. */
function computeLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((total, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      total + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

describe.each([
  ["light", LIGHT_THEME],
  ["dark", DARK_THEME],
])("the %s theme", (_, { colors }) => {
  test.each(TEXT_ON_BACKGROUND)("has a contrast of 4.5 for %s on %s", (text, background) => {
    const luminances = [colors[text], colors[background]].map(computeLuminance);

    expect(
      (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
