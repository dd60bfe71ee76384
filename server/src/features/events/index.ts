import type { Feature } from '../../platform/context';

export const events: Feature = () => ({ endpoints: [] });
