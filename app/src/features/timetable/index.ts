export { prefetch } from './queries';
export { TimetableScreen } from './TimetableScreen';
