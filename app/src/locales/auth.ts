import { wording } from './wording';

export const auth = wording(
  {
    signIn: 'Sign in',
    username: 'Institutional username',
    password: 'Password',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    usernameMissing: 'Enter your username',
    passwordMissing: 'Enter your password',
    connectionNeeded: 'Connection needed for first sign-in',
    expired: 'Your session has expired. Sign in again; what you wrote or marked is kept.',
  },
  {
    signIn: 'Iniciar sesión',
    username: 'Usuario institucional',
    password: 'Contraseña',
    showPassword: 'Mostrar contraseña',
    hidePassword: 'Ocultar contraseña',
    usernameMissing: 'Escribe tu usuario',
    passwordMissing: 'Escribe tu contraseña',
    connectionNeeded: 'Se requiere conexión para el primer inicio de sesión',
    expired: 'Tu sesión expiró. Inicia sesión de nuevo; lo que escribiste o marcaste se conserva.',
  },
);
