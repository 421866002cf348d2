import { formatNumber } from '@quiltday/core/text/formatNumber';
import type { RestoreSummary } from '@quiltday/core/transfer/restoreSummary';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Heading, Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';

export function RestorePreviewCard({
  summary,
  isDiaryEmpty,
}: {
  summary: RestoreSummary;
  isDiaryEmpty: boolean;
}): ReactNode {
  return (
    <Card>
      <Heading preset="headline">Your diary on {summary.createdAtText}</Heading>
      <Text>{summary.contentsText}</Text>
      <Notice tone={isDiaryEmpty ? 'info' : 'caution'} text={summary.replacementText} />
      {summary.counts.length > 0 && <Divider />}
      {summary.counts.map(({ label, backupCount, currentCount }) => (
        <ValueRow
          key={label}
          label={label}
          value={formatNumber(backupCount) + (isDiaryEmpty ? '' : ` (now ${formatNumber(currentCount)})`)}
        />
      ))}
    </Card>
  );
}
