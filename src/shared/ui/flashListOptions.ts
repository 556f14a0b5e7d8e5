/**
 * For FlashList's `maintainVisibleContentPosition`. By default it holds the first visible row
 * still, which hides whatever is inserted above that row.
 */
export const NO_SCROLL_ANCHORING = { disabled: true };

/** Taller than a keyboard, so that a comment stays mounted while its edit sheet is open. */
export const COMMENT_LIST_DRAW_DISTANCE_DP = 600;
