import { darkColors, initialsColors, lightColors, toneColors } from '../../src/shared/theme/tokens';
import { getContrastRatio } from '../support/contrast';

const MIN_CONTRAST_RATIO = 4.5;
const TONES = Object.values(toneColors);
const TEXT_COLORS = ['text', ...TONES.map(({ foreground }) => foreground)];

const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap(color =>
    ['background', 'surface', 'surfaceVariant'].map(surface => [color, surface]),
  ),
  ...TONES.flatMap(({ foreground, container }) =>
    [foreground, 'text', 'mutedText'].map(color => [color, container]),
  ),
  ...TONES.map(({ foreground }) => ['onPrimary', foreground]),
  ['codeForeground', 'codeBackground'],
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every text and background pair of the %s theme has 4.5:1 contrast', (_theme, colors) => {
  const failingPairs = COLOR_PAIRS.filter(
    ([foreground, background]) =>
      getContrastRatio(colors[foreground], colors[background]) < MIN_CONTRAST_RATIO,
  );

  expect(failingPairs).toEqual([]);
});

test.each(initialsColors.fills)('initials have 4.5:1 contrast on %s', fill => {
  expect(getContrastRatio(initialsColors.foreground, fill)).toBeGreaterThanOrEqual(
    MIN_CONTRAST_RATIO,
  );
});
