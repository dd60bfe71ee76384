import type { Feature } from '../../platform/context';

export const outreach: Feature = () => ({ endpoints: [] });
