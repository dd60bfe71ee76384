import type { Feature } from '../../platform/context';

export const menu: Feature = () => ({ endpoints: [] });
