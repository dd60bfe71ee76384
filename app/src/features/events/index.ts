export { EventScreen } from './EventScreen';
export { EventsScreen } from './EventsScreen';
export { prefetch } from './queries';
