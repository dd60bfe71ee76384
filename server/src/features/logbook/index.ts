import type { Feature } from '../../platform/context';

export const logbook: Feature = () => ({ endpoints: [] });
