import { codeColors, lineTints, spanHighlights } from '../../src/shared/code/palette';
import { darkColors, lightColors } from '../../src/shared/theme/tokens';
import { getContrastRatio } from '../support/contrast';

const FOREGROUNDS = [
  lightColors.codeForeground,
  darkColors.codeForeground,
  ...Object.values(codeColors),
];
const SURFACES = [
  lightColors.codeBackground,
  darkColors.codeBackground,
  ...Object.values(lineTints),
];

test.each([
  ...SURFACES.map(backgroundColor => ({ backgroundColor })),
  ...Object.values(spanHighlights),
])('code on $backgroundColor has a contrast of at least 4.5:1', ({ backgroundColor, color }) => {
  const foregrounds = color ? [color] : FOREGROUNDS;

  expect(
    foregrounds.filter(foreground => getContrastRatio(foreground, backgroundColor) < 4.5),
  ).toEqual([]);
});
