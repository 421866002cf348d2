import { z } from 'zod';

export const MAX_REPORT_NAME_LENGTH = 60;

/** The form for the `reportName` setting. An empty name leaves the PDF anonymous. */
export const reportNameFormSchema = z.object({
  reportName: z
    .string()
    .trim()
    .max(MAX_REPORT_NAME_LENGTH, `Keep the name to ${MAX_REPORT_NAME_LENGTH} characters.`),
});
