import { AI_LABEL, describeBriefPeriod } from '@quiltday/core/report/brief/describeBrief';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmButton } from '../../components/ConfirmButton';
import { Notice } from '../../components/Notice';
import { PendingScreen } from '../../components/PendingScreen';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { useBrief, useDeleteBrief, useShareBrief } from '../../hooks/appointment';
import type { PageProps } from '../../types/routes';
import { TextListCard } from './TextListCard';

export function BriefPage({ navigation, route }: PageProps<'Brief'>): ReactNode {
  const query = useBrief(route.params.id);
  const share = useShareBrief();
  const remove = useDeleteBrief(() => navigation.goBack());
  const brief = query.data;
  if (!brief)
    return <PendingScreen title="AI brief" query={query} missingMessage="This brief has been deleted." />;
  return (
    <StackScreen
      title="AI brief"
      subtitle={describeBriefPeriod(brief)}
      footer={<Button label="Share" icon={Share} isBusy={share.isPending} onPress={() => share.run(brief)} />}
    >
      <Notice text={AI_LABEL} />
      <Card title="Summary">
        <Text selectable>{brief.summary}</Text>
      </Card>
      <TextListCard title="What changed" items={brief.changes} />
      <TextListCard title="Questions" items={brief.questions} />
      <ConfirmButton
        label="Delete this brief"
        question="Delete this brief?"
        consequence="It will be removed for good, and still counts as that month’s brief."
        onConfirm={() => remove.run(brief.id)}
      />
    </StackScreen>
  );
}
