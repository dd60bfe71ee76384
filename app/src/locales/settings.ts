import { wording } from './wording';

export const settings = wording(
  {
    username: 'Username',
    language: 'Language',
    deviceLanguage: 'Same as device',
    version: 'Version {{version}}',
    signOut: 'Sign out',
    confirmTitle: 'Sign out?',
    confirmMessage: 'Your ID card and everything saved for offline use will be removed from this device.',
    unsent_one:
      '{{count}} change has not been sent. It stays on this device and is sent when you next sign in here.',
    unsent_other:
      '{{count}} changes have not been sent. They stay on this device and are sent when you next sign in here.',
    stay: 'Stay signed in',
  },
  {
    username: 'Usuario',
    language: 'Idioma',
    deviceLanguage: 'Automático',
    version: 'Versión {{version}}',
    signOut: 'Cerrar sesión',
    confirmTitle: '¿Cerrar sesión?',
    confirmMessage:
      'Tu credencial y todo lo guardado para usar sin conexión se borrarán de este dispositivo.',
    unsent_one:
      'Hay {{count}} cambio sin enviar. Queda en este dispositivo y se enviará cuando vuelvas a iniciar sesión aquí.',
    unsent_other:
      'Hay {{count}} cambios sin enviar. Quedan en este dispositivo y se enviarán cuando vuelvas a iniciar sesión aquí.',
    stay: 'Mantener la sesión',
  },
);
