export { LinksScreen } from './LinksScreen';
export { prefetch } from './queries';
