export { BlockScreen } from './BlockScreen';
export { RefusedMarks } from './components/RefusedMarks';
export { WaitingMarks } from './components/WaitingMarks';
export { prefetch } from './data/blockCache';
export { queueSender } from './data/markQueue';
export { ProjectorScreen } from './ProjectorScreen';
