/** Returns `segment` unchanged if it is not valid percent-encoding, as `100%.md` is not. */
export function decodeUrlSegment(segment: string): string {
  try {
    return decodeURIComponent(segment);
  } catch {
    return segment;
  }
}
