export { prefetch, queueSender } from './entries';
export { LogbookEditorScreen } from './LogbookEditorScreen';
export { LogbookList } from './LogbookList';
