import { BRIEF_DAY_COUNT } from '@quiltday/core/report/brief/brief';
import { describeBriefCredit } from '@quiltday/core/report/brief/briefCredit';
import {
  BRIEF_FAILURE_MESSAGES,
  describeDisclosure,
  type BriefFailure,
} from '@quiltday/core/report/brief/describeBrief';
import type { PeriodRecords } from '@quiltday/core/report/periodRecords';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import type { View } from 'react-native';
import { BulletList } from '../../components/BulletList';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Caption, Heading, Text } from '../../components/Text';
import { showErrorToast, showToast } from '../../components/toasts';
import { useBriefCredit, usePrepareBrief, useRequestBrief } from '../../hooks/appointment';

function ConsentSheet({
  records,
  onAgree,
  onClose,
}: {
  records: PeriodRecords;
  onAgree: () => void;
  onClose: () => void;
}): ReactNode {
  const { sentItems, notSent, recipients } = describeDisclosure(records);
  return (
    <Sheet title="Send this for a brief?" onClose={onClose}>
      <Text>{recipients}</Text>
      <Heading level={3}>What will be sent</Heading>
      <BulletList items={sentItems} />
      <Notice text={notSent} />
      <Button label="Agree and send" onPress={onAgree} />
      <Button variant="text" label="Not now" onPress={onClose} />
    </Sheet>
  );
}

export function BriefCard(): ReactNode {
  const navigation = useNavigation();
  const cardRef = useRef<View>(null);
  const credit = useBriefCredit().data;
  const [pendingRecords, setPendingRecords] = useState<PeriodRecords | null>(null);
  const [failure, setFailure] = useState<BriefFailure | null>(null);

  const prepare = usePrepareBrief((result) => {
    setFailure(result.kind === 'failed' ? result.reason : null);
    setPendingRecords(result.kind === 'ready' ? result.records : null);
  });
  const request = useRequestBrief((result) => {
    // A request takes up to 20 s, in which the person may have left this card.
    if (cardRef.current === null || !navigation.isFocused()) {
      if (result.kind === 'failed') showErrorToast(BRIEF_FAILURE_MESSAGES[result.reason]);
      else showToast('Your brief is ready in Appointment.');
      return;
    }
    if (result.kind === 'failed') setFailure(result.reason);
    else navigation.navigate('Brief', { id: result.brief.id });
  });

  return (
    <Card ref={cardRef} title="AI brief">
      <Caption>
        Your last {BRIEF_DAY_COUNT} days in a few sentences, for a clinician in a hurry. You will see what is
        sent first.
      </Caption>
      {credit && <Text>{describeBriefCredit(credit)}</Text>}
      {failure !== null && <Notice tone="danger" text={BRIEF_FAILURE_MESSAGES[failure]} />}
      <Button
        variant="soft"
        label={request.isPending ? 'Writing your brief' : 'Request AI brief'}
        disabled={!credit?.remainingCount}
        isBusy={prepare.isPending || request.isPending}
        onPress={prepare.run}
      />
      {pendingRecords && (
        <ConsentSheet
          records={pendingRecords}
          onClose={() => setPendingRecords(null)}
          onAgree={() => {
            setPendingRecords(null);
            request.run(pendingRecords);
          }}
        />
      )}
    </Card>
  );
}
