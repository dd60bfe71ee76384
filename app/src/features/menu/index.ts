export { MenuScreen } from './MenuScreen';
export { prefetch } from './queries';
