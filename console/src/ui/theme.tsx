import type { RaThemeOptions } from 'react-admin';
import { Icon } from './Icon';

export const colors = {
  page: '#FFFFFF',
  ink: '#000000',
  muted: '#666666',
  card: '#F0F4F8',
  border: '#D0D8DC',
  accent: '#0B7266',
};

const noIcon = () => <></>;
const field = { variant: 'outlined', fullWidth: true, margin: 'dense', size: 'small' } as const;

export const theme: RaThemeOptions = {
  palette: {
    primary: { main: colors.ink },
    error: { main: '#C62828' },
    warning: { main: '#A83B00' },
    info: { main: '#1259A5' },
    success: { main: colors.accent },
    background: { default: colors.page },
    text: { primary: colors.ink, secondary: colors.muted },
    divider: colors.border,
  },
  typography: {
    fontFamily: 'Inter, sans-serif',
    h1: { fontSize: 26, fontWeight: 700 },
    h2: { fontSize: 18, fontWeight: 600 },
    button: { textTransform: 'none' },
  },
  shape: { borderRadius: 12 },
  components: {
    MuiAlert: {
      defaultProps: {
        iconMapping: {
          error: <Icon name="alert-circle-outline" />,
          warning: <Icon name="warning-outline" />,
          info: <Icon name="information-circle-outline" />,
          success: <Icon name="checkmark-circle-outline" />,
        },
      },
      styleOverrides: { message: { overflowWrap: 'anywhere' } },
    },
    MuiButton: {
      defaultProps: { disableElevation: true },
      styleOverrides: { root: { minHeight: 44, paddingInline: 16, flexShrink: 0 } },
    },
    MuiIconButton: { styleOverrides: { root: { width: 44, height: 44, color: 'inherit' } } },
    MuiTextField: { defaultProps: field },
    MuiFormControl: { defaultProps: field },
    MuiFormHelperText: { styleOverrides: { root: { marginBottom: 4 } } },
    RaConfirm: { defaultProps: { ConfirmIcon: noIcon, CancelIcon: noIcon } },
    MuiTableCell: { styleOverrides: { head: { backgroundColor: colors.card } } },
  },
};
