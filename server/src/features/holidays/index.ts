import type { Feature } from '../../platform/context';

export const holidays: Feature = () => ({ endpoints: [] });
