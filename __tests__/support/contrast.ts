function getRelativeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio of two `#rrggbb` colors. */
export function getContrastRatio(foreground, background) {
  const luminances = [foreground, background].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
