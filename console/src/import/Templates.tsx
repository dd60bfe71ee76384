import { Box, Button, Typography } from '@mui/material';
import { ImportKind } from '@university-staff/core/import';
import { useTranslate } from 'react-admin';
import { Icon } from '../ui/Icon';

const FOLDER = '../../../templates';
const urls = import.meta.glob<string>('../../../templates/*.csv', {
  query: '?url',
  import: 'default',
  eager: true,
});

export function Templates() {
  const translate = useTranslate();
  return (
    <>
      <Typography variant="h2" sx={{ pt: 2 }}>
        {translate('import.templates')}
      </Typography>
      <Typography color="textSecondary">{translate('import.templatesHint')}</Typography>
      <Box sx={{ display: 'grid', gridTemplateColumns: 'repeat(auto-fill, minmax(260px, 1fr))', gap: 1 }}>
        {ImportKind.options.map((kind) => (
          <Button
            key={kind}
            href={urls[`${FOLDER}/${kind}.csv`] ?? ''}
            download={`${kind}.csv`}
            startIcon={<Icon name="download-outline" />}
            sx={{ justifyContent: 'flex-start' }}
          >
            {`${translate(`kinds.${kind}`)} (${kind}.csv)`}
          </Button>
        ))}
      </Box>
    </>
  );
}
