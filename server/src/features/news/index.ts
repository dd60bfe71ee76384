import type { Feature } from '../../platform/context';

export const news: Feature = () => ({ endpoints: [] });
