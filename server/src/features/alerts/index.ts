import type { Feature } from '../../platform/context';

export const alerts: Feature = () => ({ endpoints: [] });
