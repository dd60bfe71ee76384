import type { Feature } from '../../platform/context';

export const map: Feature = () => ({ endpoints: [] });
