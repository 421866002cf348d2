import { PAID_FEATURE_DESCRIPTIONS } from '@quiltday/core/subscription/describeSubscription';
import { PAID_FEATURES } from '@quiltday/core/subscription/gate';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ExternalLink } from '../../components/ExternalLink';
import { Icon } from '../../components/Icon';
import { Fill, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { QuiltMark } from '../../components/QuiltMark';
import { StackScreen } from '../../components/StackScreen';
import { Caption, Heading, Text } from '../../components/Text';
import { useSettings } from '../../contexts/SettingsContext';
import { useTier } from '../../contexts/SubscriptionContext';
import { useOpenSubscriptionManagement, useSubscriptionText } from '../../hooks/subscription';
import type { PageProps } from '../../types/routes';
import { OfferPicker } from './OfferPicker';

const STORE_TERMS_URL = Platform.select({
  android: 'https://play.google.com/about/play-terms/',
  default: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
});

export function PaywallPage({ navigation }: PageProps<'Paywall'>): ReactNode {
  const subscriptionText = useSubscriptionText();
  const { subscription } = useSettings();
  const hasPlus = useTier() === 'plus';
  const manage = useOpenSubscriptionManagement();
  return (
    <StackScreen title="Quiltday Plus">
      <Row wrap gap="lg">
        <QuiltMark size={64} />
        <Fill minWidth={160}>
          <Heading preset="headline">{hasPlus ? 'You have Plus' : 'Plan your days, and be heard'}</Heading>
          <Caption>
            {subscription ? subscriptionText : 'Logging, reminders, backup and export are always free.'}
          </Caption>
        </Fill>
      </Row>
      {hasPlus && (
        <Button variant="soft" label="Manage or cancel" isBusy={manage.isPending} onPress={manage.run} />
      )}
      {manage.result === 'unreachable' && (
        <Notice tone="danger" text="We could not reach the store. Check your connection and try again." />
      )}
      <Card>
        {PAID_FEATURES.map((feature) => (
          <Row key={feature} accessible>
            <Icon icon={Check} size={18} />
            <Caption>
              <Text preset="captionStrong">{PAID_FEATURE_DESCRIPTIONS[feature].title}.</Text>{' '}
              {PAID_FEATURE_DESCRIPTIONS[feature].detail}
            </Caption>
          </Row>
        ))}
      </Card>
      {!hasPlus && <OfferPicker />}
      <Row spread wrap>
        <Button variant="text" label="Privacy" onPress={() => navigation.navigate('Privacy')} />
        <ExternalLink label="Terms of use" url={STORE_TERMS_URL} />
      </Row>
    </StackScreen>
  );
}
