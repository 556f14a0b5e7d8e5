const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
/** "1,000" is one thousand in some countries and one in others. */
const AMBIGUOUS_PATTERN = /^-?[1-9]\d{0,2},\d{3}$/;

/** Parses a typed number with either decimal separator. Returns undefined for any other text. */
export function parseDecimal(text: string): number | undefined {
  const normalizedText = text.normalize('NFKC').trim();
  const isValid = DECIMAL_PATTERN.test(normalizedText) && !AMBIGUOUS_PATTERN.test(normalizedText);
  return isValid ? Number(normalizedText.replace(',', '.')) : undefined;
}
