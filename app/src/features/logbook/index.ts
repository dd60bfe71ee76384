export { prefetch } from './entries';
export { LogbookEditorScreen } from './LogbookEditorScreen';
export { LogbookList } from './LogbookList';
export { queueSender } from './queue';
