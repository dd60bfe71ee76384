export { IdCardScreen } from './IdCardScreen';
export { prefetch } from './queries';
