export { ActivityScreen } from './ActivityScreen';
export { OutreachScreen } from './OutreachScreen';
export { prefetch } from './queries';
