/** The longest `reportName` setting that fits in the PDF's header. */
export const MAX_REPORT_NAME_LENGTH = 60;
