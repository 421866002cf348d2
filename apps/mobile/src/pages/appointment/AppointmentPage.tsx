import {
  DEFAULT_REPORT_PERIOD,
  REPORT_PERIOD_LABELS,
  REPORT_PERIODS,
  type ReportPeriod,
} from '@quiltday/core/report/reportPeriod';
import type { VisitDraft } from '@quiltday/core/report/visit';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { RadioChips, toTextChoices } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackScreen } from '../../components/StackScreen';
import { useCanUse } from '../../contexts/SubscriptionContext';
import { useReport, useVisitDraft, type Report } from '../../hooks/appointment';
import { useUpdateVisitDraft } from '../../hooks/appointment';
import { useAutosave } from '../../hooks/useAutosave';
import type { PageProps } from '../../types/routes';
import { BriefCard } from './BriefCard';
import { KeyNumbersCard } from './KeyNumbersCard';
import { PastRecords } from './PastRecords';
import { PdfCard } from './PdfCard';
import { VisitNotes } from './VisitNotes';

const SECTIONS = ['numbers', 'questions', 'share'] as const;

function AppointmentSections({ initialDraft }: { initialDraft: VisitDraft }): ReactNode {
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('numbers');
  const [period, setPeriod] = useState<ReportPeriod>(DEFAULT_REPORT_PERIOD);
  const [draft, setDraft] = useAutosave(initialDraft, useUpdateVisitDraft().run);
  const query = useReport(period);

  function renderSection({ summary, draftedQuestions, lastVisitDate }: Report): ReactNode {
    const questions = draft.questions ?? draftedQuestions;
    const periods = REPORT_PERIODS.filter((value) => value !== 'sinceLastVisit' || lastVisitDate !== null);
    const periodChips = (
      <RadioChips
        label="Period"
        choices={periods.map((value) => ({ value, label: REPORT_PERIOD_LABELS[value] }))}
        value={period}
        onChange={setPeriod}
      />
    );
    return (
      <>
        {section === 'numbers' && (
          <>
            {periodChips}
            <KeyNumbersCard summary={summary} />
          </>
        )}
        {section === 'questions' && <VisitNotes draft={draft} questions={questions} onChange={setDraft} />}
        {section === 'share' && (
          <>
            <PdfCard period={period} questions={questions}>
              {periodChips}
            </PdfCard>
            <BriefCard />
          </>
        )}
        <PastRecords />
      </>
    );
  }

  return (
    <>
      <SegmentedControl
        label="Section"
        choices={toTextChoices(SECTIONS)}
        value={section}
        onChange={setSection}
      />
      <QueryView query={query}>{renderSection}</QueryView>
    </>
  );
}

export function AppointmentPage({ navigation }: PageProps<'Appointment'>): ReactNode {
  const canUseAppointment = useCanUse('appointment');
  const draftQuery = useVisitDraft();
  return (
    <StackScreen title="Appointment">
      {canUseAppointment ? (
        <QueryView query={draftQuery}>{(draft) => <AppointmentSections initialDraft={draft} />}</QueryView>
      ) : (
        <>
          <EmptyState message="Make ten minutes count, with your numbers in large type, drafted questions and a one-page PDF.">
            <Button label="See Quiltday Plus" onPress={() => navigation.navigate('Paywall')} />
          </EmptyState>
          <PastRecords />
        </>
      )}
    </StackScreen>
  );
}
