import { THEME_COLORS } from "./tokens";

const TEXT_PAIRS = [
  ["text", "background"],
  ["text", "surface"],
  ["textSecondary", "background"],
  ["textSecondary", "surface"],
  ["danger", "background"],
  ["danger", "surface"],
  ["onPrimary", "primaryFill"],
  ["onDanger", "dangerFill"],
  ["onWarning", "warningFill"],
  ["onAlert", "alertFill"],
];

function parseChannels(color) {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255);
}

/** As WCAG 2 defines it. */
function computeLuminance(color) {
  const [red, green, blue] = parseChannels(color).map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...colors) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["day", 7],
  ["night", 4.5],
])("the %s theme, with a minimum contrast of %d", (themeName, minRatio) => {
  const colors = THEME_COLORS[themeName];

  test.each(TEXT_PAIRS)("%s is readable on %s", (textToken, fillToken) => {
    expect(computeContrastRatio(colors[textToken], colors[fillToken])).toBeGreaterThanOrEqual(minRatio);
  });
});

test.each(Object.entries(THEME_COLORS.night))(
  "the night token %s is black, red or amber",
  (_token, color) => {
    const [red, green, blue] = parseChannels(color);

    expect(green).toBeLessThanOrEqual(red * 0.75);
    expect(blue).toBeLessThanOrEqual(red / 3);
  },
);
