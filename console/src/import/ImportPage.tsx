import { Alert, Button, LinearProgress, Stack, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { ImportProblems, importRoutes, type ImportReport } from '@university-staff/core/import';
import { useRef } from 'react';
import { Title, useTranslate, type HttpError } from 'react-admin';
import { call } from '../api';
import { Grid } from './Grid';

const SHOWN_PROBLEMS = 500;

interface Upload {
  files: File[];
  dryRun: boolean;
  allowRemovals?: boolean;
}

function upload({ files, dryRun, allowRemovals = false }: Upload) {
  const body = new FormData();
  for (const file of files) body.append('files', file);
  return call(importRoutes.run, { body, query: `?dryRun=${dryRun}&allowRemovals=${allowRemovals}` });
}

export function ImportPage() {
  const translate = useTranslate();
  const {
    mutate,
    data: report,
    error,
    isPending,
    variables,
  } = useMutation<ImportReport, HttpError, Upload>({ mutationFn: upload, networkMode: 'always' });
  const chooser = useRef<HTMLInputElement>(null);
  const files = variables?.files ?? [];
  const refused = ImportProblems.safeParse(error?.body).data;
  const slotName = (slot: string) =>
    slot.replace(/^[A-Z][a-z]+/, (day) => translate(`weekdays.${day}`, { _: day }));
  const removals = report?.removals ?? [];
  const findings = (refused?.problems ?? report?.notes ?? []).slice(0, SHOWN_PROBLEMS);
  const findingCount = refused?.problemCount ?? report?.notes.length ?? 0;
  const changes = Object.entries(report?.changes ?? {})
    .filter(([, counts]) => Object.values(counts).some(Boolean))
    .map(([kind, counts]) => ({ kind: translate(`kinds.${kind}`), ...counts }));
  return (
    <Stack spacing={2} sx={{ p: 2, maxWidth: 900, alignItems: 'flex-start' }}>
      <Title title="resources.import.name" />
      <Typography>{translate('import.intro')}</Typography>
      <Button onClick={() => chooser.current?.click()} variant="outlined" disabled={isPending}>
        {translate('import.choose')}
      </Button>
      <input
        ref={chooser}
        type="file"
        hidden
        multiple
        accept=".csv,.xlsx"
        onChange={({ target }) => {
          if (target.files?.length) mutate({ files: [...target.files], dryRun: true });
          // Otherwise choosing the same file again, once corrected, would raise no event.
          target.value = '';
        }}
      />
      <Typography color="textSecondary">{files.map(({ name }) => name).join(', ')}</Typography>
      {isPending && <LinearProgress aria-label={translate('ra.page.loading')} sx={{ width: 1 }} />}
      {error && (
        <Alert severity="error">
          {refused ? translate('import.problems', { count: refused.problemCount }) : translate(error.message)}
        </Alert>
      )}
      {report && (
        <Alert severity={report.dryRun ? 'info' : 'success'}>
          {translate(report.dryRun ? 'import.dryRun' : 'import.done', { count: changes.length })}
        </Alert>
      )}
      <Grid columns={['kind', 'added', 'changed', 'removed']} rows={changes} />
      {removals.map(({ sectionId, kind, items }) => (
        <Alert key={sectionId + kind} severity="warning">
          {translate(`import.${kind}`, {
            sectionId,
            items: (kind === 'slots' ? items.map(slotName) : items).join(', '),
          })}
        </Alert>
      ))}
      {findingCount > findings.length && (
        <Typography>
          {translate('import.firstOnly', { shown: findings.length, count: findingCount })}
        </Typography>
      )}
      <Grid columns={['file', 'row', 'column', 'message']} rows={findings} />
      {report?.dryRun && (
        <Button
          variant="contained"
          color={removals.length ? 'error' : 'primary'}
          onClick={() => mutate({ files, dryRun: false, allowRemovals: removals.length > 0 })}
        >
          {translate(removals.length ? 'import.confirmRemovals' : 'import.confirm')}
        </Button>
      )}
    </Stack>
  );
}
