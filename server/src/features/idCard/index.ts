import type { Feature } from '../../platform/context';

export const idCard: Feature = () => ({ endpoints: [] });
