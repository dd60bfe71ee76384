import type { RaThemeOptions } from 'react-admin';

const [INK, PAGE, CARD, BORDER, ACCENT] = ['#000000', '#FFFFFF', '#F0F4F8', '#D0D8DC', '#0B7266'];

export const theme: RaThemeOptions = {
  palette: {
    primary: { main: INK },
    secondary: { main: INK },
    error: { main: '#C62828' },
    success: { main: ACCENT },
    background: { default: PAGE },
  },
  typography: { fontFamily: 'Inter, sans-serif', button: { textTransform: 'none' } },
  shape: { borderRadius: 12 },
  sidebar: { width: 240, closedWidth: 0 },
  components: {
    MuiAppBar: { defaultProps: { elevation: 0 } },
    MuiCard: { defaultProps: { variant: 'outlined' }, styleOverrides: { root: { borderColor: BORDER } } },
    MuiTextField: { defaultProps: { variant: 'outlined', fullWidth: true, margin: 'dense', size: 'small' } },
    MuiFormControl: {
      defaultProps: { variant: 'outlined', fullWidth: true, margin: 'dense', size: 'small' },
    },
    MuiTableCell: { styleOverrides: { head: { backgroundColor: CARD } } },
    RaLogin: { styleOverrides: { root: { backgroundImage: 'none', backgroundColor: INK } } },
    RaMenuItemLink: {
      styleOverrides: {
        root: {
          minHeight: 44,
          '& .RaMenuItemLink-icon': { color: 'inherit' },
          '&.RaMenuItemLink-active': { color: ACCENT, fontWeight: 600 },
        },
      },
    },
  },
};
