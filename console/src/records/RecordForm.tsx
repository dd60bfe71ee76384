import { Box, Button, Stack } from '@mui/material';
import { useContext } from 'react';
import {
  CreateBase,
  DeleteWithConfirmButton,
  EditContextProvider,
  Form,
  LinkBase,
  SaveButton,
  useCreatePath,
  useEditController,
  useResourceContext,
  useTranslate,
} from 'react-admin';
import type { FieldValues } from 'react-hook-form';
import { TimeZone } from '../platform/clock';
import { Icon } from '../ui/Icon';
import { Page } from '../ui/Page';
import { Failed, Loading } from '../ui/states';
import type { Kind } from './kind';
import { errorsOf, toBody } from './validation';

// The form resets whenever its record is read again, also after a save, which must still count as done.
const KEEP_TYPED = { keepDirtyValues: true, keepIsSubmitSuccessful: true };

function useBodyOf({ fromForm = (values) => values }: Kind) {
  const timeZone = useContext(TimeZone);
  return (values: FieldValues) => toBody(fromForm(values), timeZone);
}

function Fields({ kind, canDelete }: { kind: Kind; canDelete?: boolean }) {
  const translate = useTranslate();
  const bodyOf = useBodyOf(kind);
  const list = useCreatePath()({ resource: useResourceContext(), type: 'list' });
  return (
    <Form
      validate={(values) => errorsOf(kind.schema, bodyOf(values))}
      resetOptions={KEEP_TYPED}
      warnWhenUnsavedChanges
    >
      {kind.inputs}
      <Stack direction="row" sx={{ mt: 2, gap: 1, flexWrap: 'wrap' }}>
        <SaveButton alwaysEnable icon={<></>} />
        <Button component={LinkBase} to={list}>
          {translate('ra.action.cancel')}
        </Button>
        <Box sx={{ flex: 1 }} />
        {canDelete && <DeleteWithConfirmButton icon={<Icon name="trash-outline" />} confirmColor="warning" />}
      </Stack>
    </Form>
  );
}

export function NewRecord({ kind }: { kind: Kind }) {
  const title = useTranslate()(`newRecord.${useResourceContext()}`);
  return (
    <CreateBase redirect="list" transform={useBodyOf(kind)}>
      <Page title={title}>
        <Fields kind={kind} />
      </Page>
    </CreateBase>
  );
}

export function StoredRecord({ kind }: { kind: Kind }) {
  const translate = useTranslate();
  const edit = useEditController({
    mutationMode: 'pessimistic',
    transform: useBodyOf(kind),
    // The page shows a failure itself.
    queryOptions: { select: kind.toForm, onError() {}, refetchOnWindowFocus: false },
  });
  const { record, error, refetch, resource } = edit;
  const waiting = error ? <Failed error={error} onRetry={refetch} /> : <Loading />;
  return (
    <EditContextProvider value={edit}>
      <Page title={record ? kind.titleOf(record) : translate(`pages.${resource}`)}>
        {record ? <Fields kind={kind} canDelete /> : waiting}
      </Page>
    </EditContextProvider>
  );
}
