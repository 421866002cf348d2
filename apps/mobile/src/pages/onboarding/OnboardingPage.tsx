import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Column, Fill, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { QuiltMark } from '../../components/QuiltMark';
import { Screen } from '../../components/Screen';
import { Heading, Text } from '../../components/Text';
import { useSettings } from '../../contexts/SettingsContext';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { SPACING } from '../../theme/metrics';
import { ONBOARDING_STEPS } from './onboardingSteps';
import { WelcomeStep } from './WelcomeStep';

export function OnboardingPage(): ReactNode {
  const { noticeAccepted } = useSettings();
  const acceptNotice = useUpdateSettings();
  const completeOnboarding = useUpdateSettings();
  const [stepIndex, setStepIndex] = useState(0);
  const step = ONBOARDING_STEPS[stepIndex];

  if (!noticeAccepted || !step) {
    return (
      <Screen
        footer={<Button label="I understand" onPress={() => acceptNotice.run({ noticeAccepted: true })} />}
      >
        <Column gap="lg" style={styles.welcome}>
          <QuiltMark size={96} />
          <Heading level={1} preset="title">
            Welcome to Quiltday
          </Heading>
        </Column>
        <WelcomeStep />
      </Screen>
    );
  }

  const finishOnboarding = (): void => completeOnboarding.run({ onboardingComplete: true });
  const isLastStep = stepIndex === ONBOARDING_STEPS.length - 1;
  return (
    <Screen
      scrollKey={stepIndex}
      header={
        <Row gap="lg" style={styles.header}>
          <IconButton
            label="Back"
            icon={ChevronLeft}
            disabled={stepIndex === 0}
            onPress={() => setStepIndex(stepIndex - 1)}
          />
          <Fill>
            <ProgressBar label="Set-up progress" value={stepIndex + 1} max={ONBOARDING_STEPS.length} />
          </Fill>
          <Button variant="text" label="Skip all" onPress={finishOnboarding} />
        </Row>
      }
      footer={
        isLastStep ? (
          <Button label="Go to Today" onPress={finishOnboarding} />
        ) : (
          <Button label="Next" onPress={() => setStepIndex(stepIndex + 1)} />
        )
      }
    >
      <Heading level={1} preset="title">
        {step.title}
      </Heading>
      <Text color="muted">{step.introduction}</Text>
      {step.content}
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { paddingTop: 40, paddingBottom: SPACING.sm },
  header: { padding: SPACING.lg },
});
