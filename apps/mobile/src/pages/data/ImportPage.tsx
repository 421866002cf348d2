import type { Refusal } from '@quiltday/core/transfer/refusal';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { usePickTextFile, useReadImportFile } from '../../hooks/transfer';
import { FilePrompt } from './FilePrompt';
import { ImportPreviewScreen } from './ImportPreviewScreen';

export function ImportPage(): ReactNode {
  const [pickRefusal, setPickRefusal] = useState<Refusal | null>(null);
  const readFile = useReadImportFile();
  const pickFile = usePickTextFile((picked) => {
    setPickRefusal(picked.kind === 'refused' ? picked : null);
    if (picked.kind === 'picked') readFile.run(picked.text, {});
  });
  const reading = readFile.result;
  const outcome = pickRefusal ?? reading?.outcome;

  if (outcome?.kind === 'content')
    return <ImportPreviewScreen file={outcome} onChooseAnother={pickFile.run} />;

  return (
    <StackScreen title="Import a diary">
      <FilePrompt
        message="Choose a CSV file from Visible, Bearable, Quiltday or your own spreadsheet. Nothing you have logged will be overwritten."
        refusalMessage={outcome?.kind === 'refused' ? outcome.message : null}
        isBusy={pickFile.isPending || readFile.isPending}
        onChoose={pickFile.run}
      />
      {outcome?.kind === 'question' && reading && (
        <Card title="One question first">
          <Text>{outcome.message}</Text>
          {outcome.options.map(({ label, answer }) => (
            <Button
              key={label}
              variant="soft"
              label={label}
              onPress={() => readFile.run(reading.text, { ...reading.answers, ...answer })}
            />
          ))}
        </Card>
      )}
    </StackScreen>
  );
}
