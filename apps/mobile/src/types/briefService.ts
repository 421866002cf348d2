import type { BriefRequest } from '@quiltday/contracts/brief';
import type { BriefContent } from '@quiltday/core/report/brief/brief';
import type { BriefFailure } from '@quiltday/core/report/brief/describeBrief';

type BriefServiceResult =
  { kind: 'generated'; content: BriefContent } | { kind: 'failed'; reason: BriefFailure };

export interface BriefService {
  /** Sends `request` once. Network and server failures resolve as values. */
  generateBrief: (request: BriefRequest) => Promise<BriefServiceResult>;
}
