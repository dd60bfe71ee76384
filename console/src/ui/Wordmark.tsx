import { Box, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';

export function Wordmark({ component = 'p' }: { component?: 'p' | 'h1' }) {
  const translate = useTranslate();
  return (
    <Box>
      <Typography component={component} sx={{ fontSize: 22 }}>
        University <b>Staff</b>
      </Typography>
      <Typography color="success" sx={{ fontSize: 13, fontWeight: 600 }}>
        {translate('tagline')}
      </Typography>
    </Box>
  );
}
