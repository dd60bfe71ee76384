import { useContext, type ReactNode } from 'react';
import {
  BooleanField,
  Create,
  DataTable,
  DeleteButton,
  Edit,
  List,
  SaveButton,
  SearchInput,
  SimpleForm,
  Toolbar,
} from 'react-admin';
import type { z } from 'zod';
import { TimeZone } from './clock';
import { ConfirmationField, DayField, InstantField } from './fields';
import { errorsOf, toBody } from './validation';

const CELLS: Record<string, ReactNode> = {
  start: <InstantField source="start" />,
  publishedAt: <InstantField source="publishedAt" />,
  date: <DayField source="date" />,
  weekStart: <DayField source="weekStart" />,
  confirmation: <ConfirmationField />,
  authenticated: <BooleanField source="authenticated" />,
};
// The portal answers in the background, so an open list asks again.
const LIST_REFRESH = { refetchInterval: 5000 };
// Reading again under an open form could meet an ended session, which signs out.
const READ_ONCE = { refetchOnWindowFocus: false, refetchOnReconnect: false };
const KEEP_TYPED = { keepDirtyValues: true };
const SEARCH = [<SearchInput key="q" source="q" alwaysOn />];

/** The list and the two forms of one kind of record. Its first column names a record. */
export function pagesOf(schema: z.ZodType, columns: [string, ...string[]], inputs: ReactNode) {
  function Form({ canDelete }: { canDelete?: boolean }) {
    const timeZone = useContext(TimeZone);
    const toolbar = (
      <Toolbar sx={{ justifyContent: 'space-between' }}>
        <SaveButton />
        {canDelete && <DeleteButton mutationMode="pessimistic" />}
      </Toolbar>
    );
    return (
      <SimpleForm
        toolbar={toolbar}
        validate={(values) => errorsOf(schema, toBody(values, timeZone))}
        resetOptions={KEEP_TYPED}
        warnWhenUnsavedChanges
      >
        {inputs}
      </SimpleForm>
    );
  }
  function CreatePage() {
    const timeZone = useContext(TimeZone);
    return (
      <Create redirect="list" transform={(values) => toBody(values, timeZone)} sx={{ maxWidth: 760 }}>
        <Form />
      </Create>
    );
  }
  function EditPage() {
    const timeZone = useContext(TimeZone);
    return (
      <Edit
        mutationMode="pessimistic"
        queryOptions={READ_ONCE}
        transform={(values) => toBody(values, timeZone)}
        sx={{ maxWidth: 760 }}
      >
        <Form canDelete />
      </Edit>
    );
  }
  return {
    recordRepresentation: columns[0],
    list: (
      <List filters={SEARCH} exporter={false} empty={false} perPage={25} queryOptions={LIST_REFRESH}>
        <DataTable bulkActionButtons={false} size="medium">
          {columns.map((source) => (
            <DataTable.Col key={source} source={source} label={`fields.${source}`} disableSort>
              {CELLS[source]}
            </DataTable.Col>
          ))}
        </DataTable>
      </List>
    ),
    create: CreatePage,
    edit: EditPage,
  };
}
