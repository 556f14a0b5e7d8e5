/**
 * For FlashList's `maintainVisibleContentPosition`. By default it holds the first visible row
 * still, which hides whatever is inserted above that row.
 */
export const NO_SCROLL_ANCHORING = { disabled: true };
