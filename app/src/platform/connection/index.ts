export { isOnline, onResume, useForeground, useOnline } from './store';
