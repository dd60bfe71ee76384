import { Button, ListItem, ListItemButton, ListItemText, Stack } from '@mui/material';
import {
  FilterLiveForm,
  LinkBase,
  ListContextProvider,
  TextInput,
  useCreatePath,
  useListContext,
  useListController,
  useTranslate,
  type RaRecord,
} from 'react-admin';
import { useFormats } from '../platform/clock';
import { Icon } from '../ui/Icon';
import { Page } from '../ui/Page';
import { Empty, Failed, Loading } from '../ui/states';
import { colors } from '../ui/theme';
import type { Kind } from './kind';

const PAGE_SIZE = 25;
const ASK_AGAIN_MS = 2000;
const CARD = { gap: 1, border: 1, borderColor: 'divider', borderRadius: 1, bgcolor: colors.card };

function Row({ kind, record }: { kind: Kind; record: RaRecord }) {
  const { resource } = useListContext();
  const to = useCreatePath()({ resource, type: 'edit', id: record.id });
  const say = { ...useFormats(), translate: useTranslate() };
  return (
    <ListItem disablePadding>
      <ListItemButton component={LinkBase} to={to} sx={CARD}>
        <ListItemText
          primary={kind.titleOf(record)}
          secondary={kind.detailsOf(record, say).filter(Boolean).join(' · ')}
          slotProps={{ primary: { sx: { fontWeight: 600 } } }}
          sx={{ overflowWrap: 'anywhere' }}
        />
        {kind.badgeOf?.(record)}
      </ListItemButton>
    </ListItem>
  );
}

function Rows({ kind }: { kind: Kind }) {
  const translate = useTranslate();
  const { data, error, refetch, filterValues, page, setPage, hasNextPage } = useListContext();
  if (error) return <Failed error={error} onRetry={refetch} />;
  if (!data) return <Loading />;
  if (data.length === 0)
    return <Empty message={translate(filterValues.search ? 'list.noMatch' : 'list.empty')} />;
  const turnTo = (next: number) => {
    setPage(next);
    window.scrollTo(0, 0);
  };
  return (
    <>
      <Stack component="ul" spacing={1} sx={{ p: 0 }}>
        {data.map((record) => (
          <Row key={record.id} kind={kind} record={record} />
        ))}
      </Stack>
      {(page > 1 || hasNextPage) && (
        <Stack direction="row" sx={{ justifyContent: 'space-between' }}>
          <Button variant="outlined" disabled={page === 1} onClick={() => turnTo(page - 1)}>
            {translate('list.previous')}
          </Button>
          <Button variant="outlined" disabled={!hasNextPage} onClick={() => turnTo(page + 1)}>
            {translate('list.next')}
          </Button>
        </Stack>
      )}
    </>
  );
}

export function RecordList({ kind }: { kind: Kind }) {
  const translate = useTranslate();
  const list = useListController({
    perPage: PAGE_SIZE,
    // A remembered search would hide the record that was just added.
    storeKey: false,
    // A search applies after a pause. In the address, it would pull back someone who had left by then.
    disableSyncWithLocation: true,
    queryOptions: {
      // The page shows a failure itself.
      onError() {},
      refetchInterval: ({ state }) =>
        !state.error && state.data?.data.some((record) => kind.isUnsettled?.(record)) ? ASK_AGAIN_MS : false,
    },
  });
  const to = useCreatePath()({ resource: list.resource, type: 'create' });
  const add = (
    <Button component={LinkBase} to={to} variant="contained" startIcon={<Icon name="add-outline" />}>
      {translate('ra.action.create')}
    </Button>
  );
  return (
    <ListContextProvider value={list}>
      <Page title={translate(`pages.${list.resource}`)} action={add}>
        <FilterLiveForm>
          <TextInput source="search" type="search" label="ra.action.search" helperText={false} />
        </FilterLiveForm>
        <Rows kind={kind} />
      </Page>
    </ListContextProvider>
  );
}
