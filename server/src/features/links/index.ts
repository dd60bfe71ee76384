import type { Feature } from '../../platform/context';

export const links: Feature = () => ({ endpoints: [] });
