export { NewsCard } from './NewsCard';
export { NewsItemScreen } from './NewsItemScreen';
export { NewsScreen } from './NewsScreen';
export { prefetch, useNews } from './queries';
export { useUnread } from './readState';
