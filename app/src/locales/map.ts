import { wording } from './wording';

export const map = wording(
  {
    subtitle: 'Campuses, faculties and buildings',
    search: 'Search places',
    type: { building: 'Building', campus: 'Campus', faculty: 'Faculty', other: 'Point of interest' },
    directions: 'Directions',
    noMapsApp: 'No maps app could be opened',
    showMyLocation: 'Show my location',
    noMatch: 'No places match',
    noMatchHint: 'Try other words or another campus.',
    empty: 'No places yet',
    emptyHint: 'Places appear here once the university publishes them.',
  },
  {
    subtitle: 'Campus, facultades y edificios',
    search: 'Buscar lugares',
    type: { building: 'Edificio', campus: 'Campus', faculty: 'Facultad', other: 'Punto de interés' },
    directions: 'Cómo llegar',
    noMapsApp: 'No se pudo abrir una aplicación de mapas',
    showMyLocation: 'Mostrar mi ubicación',
    noMatch: 'Ningún lugar coincide',
    noMatchHint: 'Prueba con otras palabras u otro campus.',
    empty: 'Aún no hay lugares',
    emptyHint: 'Los lugares aparecerán aquí cuando la universidad los publique.',
  },
);
