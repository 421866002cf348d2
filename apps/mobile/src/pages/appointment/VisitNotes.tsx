import {
  MAX_CHANGES_LENGTH,
  MAX_QUESTION_COUNT,
  MAX_QUESTION_LENGTH,
  type VisitDraft,
} from '@quiltday/core/report/visit';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Fill, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Caption } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { showUndoToast } from '../../components/toasts';
import { useSaveVisit } from '../../hooks/appointment';
import { useStableCallback } from '../../hooks/useStableCallback';

interface VisitNotesProps {
  draft: VisitDraft;
  /** The draft's questions, or the generated ones while the draft has none. */
  questions: string[];
  onChange: (draft: VisitDraft) => void;
}

export function VisitNotes({ draft, questions, onChange }: VisitNotesProps): ReactNode {
  const navigation = useNavigation();
  const save = useSaveVisit((result) => {
    if (result.kind !== 'saved') return;
    onChange({ questions: null, changes: '' });
    navigation.navigate('Visit', { id: result.visit.id });
  });
  const setQuestions = (editedQuestions: string[]): void =>
    onChange({ ...draft, questions: editedQuestions });
  const appendQuestion = useStableCallback((question: string) =>
    setQuestions([...questions, question].slice(0, MAX_QUESTION_COUNT)),
  );

  function removeQuestion(question: string, index: number): void {
    setQuestions(questions.filter((_, otherIndex) => otherIndex !== index));
    if (question !== '') showUndoToast('Question removed.', () => appendQuestion(question));
  }

  return (
    <>
      <Card title="Questions to ask">
        <Caption>
          {draft.questions === null && questions.length > 0
            ? 'Drafted from your diary. Change them as you like.'
            : 'They are kept here, and go on the PDF.'}
        </Caption>
        {questions.map((question, index) => (
          <Row key={index} gap="none">
            <Fill>
              <TextField
                multiline
                label={`Question ${index + 1}`}
                maxLength={MAX_QUESTION_LENGTH}
                value={question}
                onChangeText={(text) =>
                  setQuestions(questions.map((other, otherIndex) => (otherIndex === index ? text : other)))
                }
              />
            </Fill>
            <IconButton
              variant="plain"
              label={`Remove question ${index + 1}`}
              icon={Trash}
              onPress={() => removeQuestion(question, index)}
            />
          </Row>
        ))}
        {questions.length < MAX_QUESTION_COUNT && (
          <Button variant="soft" label="Add a question" icon={Plus} onPress={() => appendQuestion('')} />
        )}
      </Card>
      <Card title="After the visit">
        <TextField
          multiline
          label="What changed"
          hint="New doses, referrals, things to try"
          maxLength={MAX_CHANGES_LENGTH}
          value={draft.changes}
          onChangeText={(changes) => onChange({ ...draft, changes })}
        />
        {save.result?.kind === 'empty' && <Notice tone="danger" text="Add a question or a note first." />}
        <Button
          label="Save visit"
          isBusy={save.isPending}
          onPress={() => save.run({ questions, changes: draft.changes })}
        />
      </Card>
    </>
  );
}
