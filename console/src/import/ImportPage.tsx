import { Button, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { importRoutes, type ImportReport } from '@university-staff/core/import';
import { useRef } from 'react';
import { useTranslate, type HttpError } from 'react-admin';
import { call } from '../platform/api';
import { mayUse } from '../platform/authProvider';
import { DeadEnd } from '../ui/DeadEnd';
import { Icon } from '../ui/Icon';
import { Page } from '../ui/Page';
import { Loading } from '../ui/states';
import { Refused, Report } from './Outcome';
import { Templates } from './Templates';

interface Upload {
  files: File[];
  dryRun: boolean;
  allowRemovals?: boolean;
}

function upload({ files, dryRun, allowRemovals = false }: Upload) {
  const body = new FormData();
  for (const file of files) body.append('files', file);
  return call(importRoutes.run, { body, query: { dryRun: `${dryRun}`, allowRemovals: `${allowRemovals}` } });
}

/** What is confirmed must be what was checked, and a browser cannot send a file that was saved again meanwhile. */
const copyOf = async (file: File) => new File([await file.arrayBuffer()], file.name);

export function ImportPage() {
  const translate = useTranslate();
  const chooser = useRef<HTMLInputElement>(null);
  const {
    mutate,
    data: report,
    error,
    isPending,
    variables,
  } = useMutation<ImportReport, HttpError, Upload>({ mutationFn: upload });
  if (!mayUse('import')) return <DeadEnd />;
  const files = variables?.files ?? [];
  const check = (chosen: File[]) => mutate({ files: chosen, dryRun: true });

  async function takeFrom(input: HTMLInputElement) {
    const chosen = [...(input.files ?? [])];
    // Otherwise choosing the same file again, once corrected, would raise no event.
    input.value = '';
    if (chosen.length > 0) check(await Promise.all(chosen.map(copyOf)));
  }

  return (
    <Page title={translate('pages.import')}>
      <Typography>{translate('import.intro')}</Typography>
      <input
        ref={chooser}
        type="file"
        hidden
        multiple
        accept=".csv,.tsv,.txt,.xlsx"
        onChange={({ target }) => takeFrom(target)}
      />
      <Button
        variant={report?.dryRun ? 'outlined' : 'contained'}
        startIcon={<Icon name="folder-open-outline" />}
        disabled={isPending}
        sx={{ alignSelf: 'flex-start' }}
        onClick={() => chooser.current?.click()}
      >
        {translate('import.choose')}
      </Button>
      {files.length > 0 && (
        <Typography color="textSecondary">{files.map(({ name }) => name).join(', ')}</Typography>
      )}
      {isPending && (
        <>
          <Typography role="status">
            {translate(variables.dryRun ? 'import.checking' : 'import.saving')}
          </Typography>
          <Loading />
        </>
      )}
      {error && <Refused error={error} onRetry={() => check(files)} />}
      {report && (
        <Report
          report={report}
          onConfirm={() => mutate({ files, dryRun: false, allowRemovals: report.removals.length > 0 })}
        />
      )}
      {!report && !isPending && <Templates />}
    </Page>
  );
}
