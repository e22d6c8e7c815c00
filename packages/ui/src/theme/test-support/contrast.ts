/** Red, green and blue, from 0 to 255. */
type Channels = readonly number[];

function getLuminance(color: Channels): number {
  const [red = 0, green = 0, blue = 0] = color.map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns WCAG's contrast ratio of two opaque colours, from 1 to 21. */
export function getContrastRatio(first: Channels, second: Channels): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Parses `#RRGGBB`. */
export function parseHexColor(hex: string): Channels {
  return [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16));
}
