export { BlockScreen } from './BlockScreen';
export { RefusedMarks } from './components/RefusedMarks';
export { prefetch } from './data/blockCache';
export { queueSender } from './data/markQueue';
export { ProjectorScreen } from './ProjectorScreen';
