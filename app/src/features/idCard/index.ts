export { CardField } from './CardField';
export { Holder } from './Holder';
export { IdCardScreen } from './IdCardScreen';
export { prefetch } from './queries';
