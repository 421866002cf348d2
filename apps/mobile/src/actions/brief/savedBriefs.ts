import type { Brief } from '@quiltday/core/report/brief/brief';
import { formatBriefText } from '@quiltday/core/report/brief/describeBrief';
import { deleteBriefRow } from '@quiltday/storage/queries/briefs';
import type { FileService } from '../../types/fileService';
import type { ActionContext } from '../actionContext';

export function shareBrief(
  { files }: { files: Pick<FileService, 'shareText'> },
  brief: Brief,
): Promise<void> {
  return files.shareText({
    baseName: `Quiltday brief ${brief.endDate}`,
    type: 'txt',
    text: formatBriefText(brief),
  });
}

/** Does not return the month's credit. */
export function deleteBrief({ store }: ActionContext, briefId: string): Promise<void> {
  return store.write((db) => deleteBriefRow(db, briefId));
}
