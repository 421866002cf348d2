import type { Answer, Answers, Instrument } from '@quiltday/core/questionnaires/instrument';
import { INSTRUMENTS } from '@quiltday/core/questionnaires/instruments';
import { findResumeIndex } from '@quiltday/core/questionnaires/scoring';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Column, Fill, Row } from '../../components/Layout';
import { PendingScreen } from '../../components/PendingScreen';
import { ProgressBar } from '../../components/ProgressBar';
import { StackScreen } from '../../components/StackScreen';
import { Caption, Heading, Text } from '../../components/Text';
import { useDraftAnswers, useSaveDraftAnswers, useSubmitQuestionnaire } from '../../hooks/questionnaires';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHaptics } from '../../hooks/useHaptics';
import { SPACING } from '../../theme/metrics';
import type { PageProps } from '../../types/routes';
import { ItemInput } from './ItemInput';

function QuestionnaireForm({
  instrument,
  draftAnswers,
}: {
  instrument: Instrument;
  draftAnswers: Answers;
}): ReactNode {
  const { type, items, title } = instrument;
  const navigation = useNavigation();
  const playHaptic = useHaptics();
  const saveDraft = useSaveDraftAnswers();
  const submit = useSubmitQuestionnaire(({ id }) =>
    navigation.dispatch(StackActions.replace('QuestionnaireResult', { id })),
  );
  const { control, setValue, getValues } = useForm<Answers>({ defaultValues: draftAnswers });
  const answers = useWatch({ control });
  const [itemIndex, setItemIndex] = useState(() => findResumeIndex(type, draftAnswers));

  const item = items[itemIndex];
  if (!item) throw new RangeError(`itemIndex ${itemIndex} is out of range for ${type}`);
  useAnnouncement(`${item.prompt} ${item.text}`);
  const answer = answers[item.key];
  const isLastItem = itemIndex === items.length - 1;
  const hasNoAreas = item.kind === 'areas' && (!Array.isArray(answer) || answer.length === 0);
  const nextLabel = hasNoAreas ? 'None of these' : 'Next';

  const setAnswer = (value: Answer): void => {
    playHaptic();
    setValue(item.key, value);
    saveDraft.run(type, getValues());
  };

  const showNextItem = (): void => {
    if (hasNoAreas) setAnswer([]);
    if (isLastItem) submit.run(type, getValues());
    else setItemIndex(itemIndex + 1);
  };

  const footer = (
    <Row gap="lg">
      {itemIndex > 0 && <Button variant="soft" label="Back" onPress={() => setItemIndex(itemIndex - 1)} />}
      <Fill>
        <Button
          variant={hasNoAreas ? 'soft' : 'primary'}
          label={isLastItem ? 'Finish' : nextLabel}
          disabled={answer === undefined && !hasNoAreas}
          isBusy={submit.isPending}
          onPress={showNextItem}
        />
      </Fill>
    </Row>
  );

  return (
    <StackScreen
      exit="close"
      title={title}
      subtitle={`Question ${itemIndex + 1} of ${items.length}`}
      scrollKey={itemIndex}
      footer={footer}
    >
      <ProgressBar label="Questions" value={itemIndex + 1} max={items.length} />
      <Column gap="xs" style={{ paddingVertical: SPACING.sm }}>
        <Text color="muted">{item.prompt}</Text>
        <Heading preset="headline">{item.text}</Heading>
        {item.hint !== undefined && <Caption>{item.hint}</Caption>}
      </Column>
      <ItemInput item={item} answer={answer} onChange={setAnswer} />
      <Caption>You can stop at any time. Your answers wait here for 24 hours.</Caption>
    </StackScreen>
  );
}

export function QuestionnaireFormPage({ route }: PageProps<'QuestionnaireForm'>): ReactNode {
  const instrument = INSTRUMENTS[route.params.type];
  const query = useDraftAnswers(instrument.type);
  if (query.data)
    return <QuestionnaireForm key={instrument.type} instrument={instrument} draftAnswers={query.data} />;
  return <PendingScreen title={instrument.title} query={query} />;
}
