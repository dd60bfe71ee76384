import { useContext, type ReactNode } from 'react';
import {
  BooleanField,
  Create,
  DataTable,
  DeleteButton,
  Edit,
  List,
  SaveButton,
  SimpleForm,
  Toolbar,
} from 'react-admin';
import type { z } from 'zod';
import { TimeZone } from './clock';
import { ConfirmationField, InstantField } from './fields';
import { errorsOf, toBody } from './validation';

const CELLS: Record<string, ReactNode> = {
  start: <InstantField source="start" />,
  publishedAt: <InstantField source="publishedAt" />,
  confirmation: <ConfirmationField />,
  authenticated: <BooleanField source="authenticated" />,
};
// The portal answers in the background, so an open list asks again.
const LIST_REFRESH = { refetchInterval: 5000 };

/** The list and the two forms of one kind of record. Its first column names a record. */
export function pagesOf(schema: z.ZodType, columns: [string, ...string[]], inputs: ReactNode) {
  function Form({ canDelete }: { canDelete?: boolean }) {
    const timeZone = useContext(TimeZone);
    const toolbar = (
      <Toolbar sx={{ justifyContent: 'space-between' }}>
        <SaveButton type="button" transform={(values) => toBody(values, timeZone)} />
        {canDelete && <DeleteButton mutationMode="pessimistic" />}
      </Toolbar>
    );
    return (
      <SimpleForm
        toolbar={toolbar}
        validate={(values) => errorsOf(schema, toBody(values, timeZone))}
        resetOptions={{ keepDirtyValues: true }}
        warnWhenUnsavedChanges
      >
        {inputs}
      </SimpleForm>
    );
  }
  return {
    recordRepresentation: columns[0],
    list: (
      <List exporter={false} empty={false} perPage={25} queryOptions={LIST_REFRESH}>
        <DataTable bulkActionButtons={false} size="medium">
          {columns.map((source) => (
            <DataTable.Col key={source} source={source} label={`fields.${source}`} disableSort>
              {CELLS[source]}
            </DataTable.Col>
          ))}
        </DataTable>
      </List>
    ),
    create: (
      <Create redirect="list" sx={{ maxWidth: 760 }}>
        <Form />
      </Create>
    ),
    edit: (
      <Edit mutationMode="pessimistic" sx={{ maxWidth: 760 }}>
        <Form canDelete />
      </Edit>
    ),
  };
}
