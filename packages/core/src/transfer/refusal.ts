export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1_000_000;

/** A file that cannot be used. `message` is for the user and may quote the file, so never log it. */
export interface Refusal {
  kind: 'refused';
  message: string;
}

/** Thrown inside a reader to unwind to its entry point, where `catchRefusal` converts it to a value. */
export class RefusalError extends Error {
  override name = 'RefusalError';
}

export function createRefusal(message: string): Refusal {
  return { kind: 'refused', message };
}

export function catchRefusal<Result>(read: () => Result): Result | Refusal {
  try {
    return read();
  } catch (error) {
    if (error instanceof RefusalError) return createRefusal(error.message);
    throw error;
  }
}
