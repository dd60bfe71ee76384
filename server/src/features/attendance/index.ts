import type { Feature } from '../../platform/context';

export const attendance: Feature = () => ({ endpoints: [] });
