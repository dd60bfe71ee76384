export { MapScreen } from './MapScreen';
export { prefetch } from './queries';
