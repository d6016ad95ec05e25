// All lengths are in characters of ASCII HTML.

/** Android's web view loads the HTML as base64 with line breaks, and refuses more than 20 MiB. */
const MAX_REPORT_LENGTH = 15_500_000;

/** For the tables and the photos together. The rest is reserved for the cover and the summary. */
export const MAX_CONTENT_LENGTH = MAX_REPORT_LENGTH - 500_000;

/** Bounds memory: the HTML is one string, which is copied on its way to the web view. */
export const MAX_PHOTOS_LENGTH = 8_000_000;
