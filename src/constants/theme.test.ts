import { colors } from './theme';

const TEXT_COLORS = ['text', 'textSecondary', 'textMuted', 'accent', 'warning', 'error'];
const SURFACE_COLORS = ['background', 'sheet', 'card', 'control', 'accentFill', 'errorFill'];

function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hex.slice(index, index + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

// axe cannot measure text that lies under the dock's fade or a snackbar's layer.
test.each(TEXT_COLORS)('%s has a contrast of 4.5 on every surface', textColor => {
  const ratios = SURFACE_COLORS.map(
    surface => (getLuminance(colors[textColor]) + 0.05) / (getLuminance(colors[surface]) + 0.05),
  );
  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
});
