import { RATING_LABELS, SYMPTOMS } from '@quiltday/core/diary/ratings';
import { formatCount } from '@quiltday/core/text/formatNumber';
import { formatList } from '@quiltday/core/text/formatWords';
import type { ImportFile } from '@quiltday/core/transfer/importFile';
import { getDefaultChoices } from '@quiltday/core/transfer/trackerChoices';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CheckboxChips, toTextChoices } from '../../components/Chip';
import { Disclosure } from '../../components/Disclosure';
import { Divider } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { QueryView } from '../../components/QueryView';
import { StackScreen } from '../../components/StackScreen';
import { Caption, Heading, Text } from '../../components/Text';
import { showToast } from '../../components/toasts';
import { ValueRow } from '../../components/ValueRow';
import { useImportDiary, useImportPreview } from '../../hooks/transfer';

export function ImportPreviewScreen({
  file,
  onChooseAnother,
}: {
  file: ImportFile;
  onChooseAnother: () => void;
}): ReactNode {
  const navigation = useNavigation();
  const [choices, setChoices] = useState(() => getDefaultChoices(file));
  const [progress, setProgress] = useState(0);
  const query = useImportPreview(file, choices);
  const importDiary = useImportDiary(({ message }) => {
    showToast(message);
    if (navigation.isFocused()) navigation.goBack();
  });

  const footer = (
    <>
      {importDiary.isPending && <ProgressBar label="Importing" value={progress} max={1} />}
      <Button
        label="Import"
        disabled={!query.data?.hasChanges || query.isPlaceholderData}
        isBusy={importDiary.isPending}
        onPress={() => importDiary.run(file, choices, setProgress)}
      />
    </>
  );

  return (
    <StackScreen title="Import a diary" footer={footer}>
      <QueryView query={query}>
        {({
          formatLabel,
          contentsText,
          changesText,
          fieldCounts,
          trackers,
          mappings,
          omittedNames,
          notices,
        }) => (
          <>
            <Card>
              <Heading preset="headline">{formatLabel}</Heading>
              <Text>{contentsText}</Text>
              <Text>{changesText}</Text>
              <Divider />
              {fieldCounts.map(({ label, dayCount }) => (
                <ValueRow key={label} label={label} value={formatCount(dayCount, 'day')} />
              ))}
              {notices.map((notice) => (
                <Notice key={notice} text={notice} />
              ))}
            </Card>
            {trackers.length > 0 &&
              SYMPTOMS.map((symptom) => (
                <Card key={symptom} style={{ gap: 0, paddingTop: 2 }}>
                  <Disclosure title={`What counts as ${symptom}`}>
                    <CheckboxChips
                      label={RATING_LABELS[symptom]}
                      choices={toTextChoices(trackers)}
                      values={choices[symptom]}
                      onChange={(values) => setChoices({ ...choices, [symptom]: values })}
                    />
                  </Disclosure>
                  <Caption>
                    {choices[symptom].length > 1 && 'The highest of '}
                    {formatList(choices[symptom]) || 'Nothing chosen'}
                  </Caption>
                </Card>
              ))}
            {mappings.length > 0 && (
              <Card title="Where things go">
                {mappings.map(({ source, target }, index) => (
                  <ValueRow key={index} label={source} value={target} />
                ))}
              </Card>
            )}
            {omittedNames.length > 0 && (
              <Card title="Left out">
                <Caption>{formatList(omittedNames)}</Caption>
              </Card>
            )}
            <Button
              variant="text"
              label="Choose another file"
              disabled={importDiary.isPending}
              onPress={onChooseAnother}
            />
          </>
        )}
      </QueryView>
    </StackScreen>
  );
}
