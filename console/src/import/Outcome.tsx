import { Alert, Button, Typography } from '@mui/material';
import { ImportMessage, ImportProblems, type ImportReport } from '@university-staff/core/import';
import { useTranslate, type HttpError } from 'react-admin';
import { Failed } from '../ui/states';
import { Changes } from './Changes';
import { Findings } from './Findings';
import { useMessage } from './useMessage';

export function Refused({ error, onRetry }: { error: HttpError; onRetry(): void }) {
  const translate = useTranslate();
  const say = useMessage();
  const limit = ImportMessage.safeParse(error.body).data;
  if (limit) return <Alert severity="error">{say(limit)}</Alert>;
  const invalid = ImportProblems.safeParse(error.body).data;
  if (!invalid) return <Failed error={error} onRetry={onRetry} />;
  return (
    <>
      <Alert severity="error">{translate('import.problems', { smart_count: invalid.problemCount })}</Alert>
      <Findings findings={invalid.problems} count={invalid.problemCount} />
    </>
  );
}

export function Report({ report, onConfirm }: { report: ImportReport; onConfirm(): void }) {
  const translate = useTranslate();
  const say = useMessage();
  const { dryRun, removals, notes } = report;
  const changes = Object.entries(report.changes).filter(([, counts]) => Object.values(counts).some(Boolean));
  const isDue = dryRun && changes.length > 0;
  const hasRemovals = removals.length > 0;
  const done = changes.length > 0 ? 'import.done' : 'import.unchanged';
  return (
    <>
      <Alert severity={isDue ? 'info' : 'success'}>{translate(isDue ? 'import.dryRun' : done)}</Alert>
      {changes.length > 0 && <Changes changes={changes} />}
      {removals.map((removal) => (
        <Alert key={removal.sectionId + removal.kind} severity="warning">
          {say(removal)}
          {removal.kind === 'students' && `: ${removal.items.join(', ')}`}
        </Alert>
      ))}
      {notes.length > 0 && (
        <>
          <Typography variant="h2">{translate('import.notes')}</Typography>
          <Findings findings={notes} count={notes.length} />
        </>
      )}
      {isDue && (
        <Button
          variant="contained"
          color={hasRemovals ? 'error' : 'primary'}
          sx={{ position: 'sticky', bottom: 16 }}
          onClick={onConfirm}
        >
          {translate(hasRemovals ? 'import.confirmRemovals' : 'import.confirm')}
        </Button>
      )}
    </>
  );
}
