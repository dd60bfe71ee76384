import { List, ListItem, ListItemText, Typography } from '@mui/material';
import type { ImportProblem } from '@university-staff/core/import';
import { useTranslate } from 'react-admin';
import { useMessage } from './useMessage';

const SHOWN = 500;

/** Problems or notes, each under its place in the files. `count` includes those that the server left out. */
export function Findings({ findings, count }: { findings: ImportProblem[]; count: number }) {
  const translate = useTranslate();
  const say = useMessage();
  const placeOf = ({ file, row, column }: ImportProblem) =>
    [file, row && translate('import.row', { row }), column && translate('import.column', { column })]
      .filter(Boolean)
      .join(' · ');
  return (
    <>
      {count > SHOWN && <Typography>{translate('import.firstOnly', { shown: SHOWN, count })}</Typography>}
      <List disablePadding>
        {findings.slice(0, SHOWN).map((finding, index) => (
          <ListItem key={index} divider disableGutters dense sx={{ overflowWrap: 'anywhere' }}>
            <ListItemText
              primary={placeOf(finding)}
              secondary={say(finding)}
              slotProps={{ primary: { sx: { fontWeight: 600 } }, secondary: { color: 'textPrimary' } }}
            />
          </ListItem>
        ))}
      </List>
    </>
  );
}
