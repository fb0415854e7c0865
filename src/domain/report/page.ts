export const A4_SIZE_POINTS = { width: 595, height: 842 };

/** The left margin leaves room for binding. */
export const PAGE_MARGINS_MM = { top: 18, right: 15, bottom: 18, left: 30 };
