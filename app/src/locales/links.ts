import { wording } from './wording';

export const links = wording(
  {
    subtitle: 'University sites and portals',
    signedIn: 'Opens signed in',
    blocked: 'The browser did not open. Check that pop-ups are allowed.',
    empty: 'No links yet',
    emptyHint: 'Sites appear here once the university publishes them.',
  },
  {
    subtitle: 'Sitios y portales de la universidad',
    signedIn: 'Se abre con tu sesión',
    blocked: 'El navegador no se abrió. Revisa que permita ventanas emergentes.',
    empty: 'Aún no hay enlaces',
    emptyHint: 'Los sitios aparecerán aquí cuando la universidad los publique.',
  },
);
