import type { Feature } from '../../platform/context';

export const courses: Feature = () => ({ endpoints: [] });
