export interface Range {
  min: number;
  max: number;
}

export const PERCENT_RANGE: Range = { min: 0, max: 100 };
export const BUBBLE_SIZE_RANGE: Range = { min: 40, max: 72 };
export const BUBBLE_OPACITY_RANGE: Range = { min: 30, max: 100 };
export const CROSSHAIR_SIZE_RANGE: Range = { min: 8, max: 64 };
export const CROSSHAIR_OPACITY_RANGE: Range = { min: 20, max: 100 };
export const CROSSHAIR_OFFSET_RANGE: Range = { min: -200, max: 200 };

/** Android blocks touches under an overlay window whose alpha exceeds this value. */
export const PASS_THROUGH_ALPHA = 0.8;

export const DNS_NAME_MAX_LENGTH = 30;
export const DNS_TIMEOUT_MS = 2000;
export const LOG_MAX_ENTRIES = 200;
export const HISTORY_DAY_COUNT = 7;
export const HISTORY_PAGE_SIZE = 30;
export const GALLERY_PAGE_SIZE = 60;

/** A virtualized list mounts this many screens of rows: the visible one and one on each side. */
export const LIST_WINDOW_SIZE = 3;

/** Where a brightness or volume slider starts when the player first sets a level. */
export const INITIAL_LEVEL_PERCENT = 60;
