import {
  createRefusal,
  MAX_FILE_BYTES,
  MAX_FILE_MEGABYTES,
  type Refusal,
} from '@quiltday/core/transfer/refusal';
import type { FileService, PickedFile } from '../../types/fileService';
import type { ActionContext } from '../actionContext';

export type FileContext = ActionContext & { files: FileService };

export type PickResult = { kind: 'picked'; name: string; text: string } | { kind: 'cancelled' } | Refusal;

async function readPickedFile(file: PickedFile): Promise<PickResult> {
  if (file.sizeBytes > MAX_FILE_BYTES) {
    return createRefusal(
      `This file is too large. Quiltday can open files of up to ${MAX_FILE_MEGABYTES} MB.`,
    );
  }
  try {
    return { kind: 'picked', name: file.name, text: await file.readText() };
  } catch {
    // iOS rejects bytes that it cannot decode, such as an .xlsx workbook.
    return createRefusal(
      'This file could not be read as text. If it is a spreadsheet, save it as “CSV UTF-8”.',
    );
  }
}

/** Opens the document picker and reads the file, unless it exceeds MAX_FILE_BYTES. */
export async function pickTextFile({ files }: FileContext): Promise<PickResult> {
  const file = await files.pickFile();
  if (!file) return { kind: 'cancelled' };
  const result = await readPickedFile(file);
  file.release();
  return result;
}
