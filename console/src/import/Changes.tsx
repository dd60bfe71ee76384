import { Table, TableBody, TableCell, TableHead, TableRow } from '@mui/material';
import type { ChangeCounts } from '@university-staff/core/import';
import { useTranslate } from 'react-admin';
import { useLanguage } from '../locales';

const COUNTS = ['added', 'changed', 'removed'] as const;

export function Changes({ changes }: { changes: [kind: string, ChangeCounts][] }) {
  const translate = useTranslate();
  const language = useLanguage();
  return (
    <Table size="small" sx={{ '& td, & th': { px: { xs: 0.75, sm: 2 } } }}>
      <TableHead>
        <TableRow>
          <TableCell>{translate('import.kind')}</TableCell>
          {COUNTS.map((count) => (
            <TableCell key={count} align="right">
              {translate(`import.${count}`)}
            </TableCell>
          ))}
        </TableRow>
      </TableHead>
      <TableBody>
        {changes.map(([kind, counts]) => (
          <TableRow key={kind}>
            <TableCell>{translate(`kinds.${kind}`)}</TableCell>
            {COUNTS.map((count) => (
              <TableCell key={count} align="right">
                {counts[count].toLocaleString(language)}
              </TableCell>
            ))}
          </TableRow>
        ))}
      </TableBody>
    </Table>
  );
}
