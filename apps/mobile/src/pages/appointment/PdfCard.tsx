import { MAX_REPORT_NAME_LENGTH } from '@quiltday/core/report/reportName';
import type { ReportPeriod } from '@quiltday/core/report/reportPeriod';
import FileText from 'lucide-react-native/icons/file-text';
import type { PropsWithChildren, ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Caption } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useSettings } from '../../contexts/SettingsContext';
import { useExportReportPdf } from '../../hooks/appointment';
import { useAutosave } from '../../hooks/useAutosave';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';

interface PdfCardProps extends PropsWithChildren {
  period: ReportPeriod;
  questions: readonly string[];
}

export function PdfCard({ period, questions, children }: PdfCardProps): ReactNode {
  const exportPdf = useExportReportPdf();
  const saveName = useUpdateSettings();
  const saveNameThenExport = useUpdateSettings(() => exportPdf.run(period, questions));
  const [name, setName] = useAutosave(useSettings().reportName, (text) =>
    saveName.run({ reportName: text.trim() }),
  );
  return (
    <Card title="One-page PDF">
      <Caption>Made on this phone, with no internet needed.</Caption>
      {children}
      <TextField
        label="Your name (optional)"
        autoComplete="name"
        maxLength={MAX_REPORT_NAME_LENGTH}
        value={name}
        onChangeText={setName}
      />
      <Button
        label="Export PDF"
        icon={FileText}
        isBusy={exportPdf.isPending}
        onPress={() => saveNameThenExport.run({ reportName: name.trim() })}
      />
    </Card>
  );
}
