const BRIGHT_FILLS = new Set(['sky', 'sun', 'coral', 'mint', 'cyan']);

/** The text colour that is readable on a palette colour. */
export const inkOn = fill => (BRIGHT_FILLS.has(fill) ? 'onFill' : 'text');
