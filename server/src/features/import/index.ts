import type { Feature } from '../../platform/context';

export const termImport: Feature = () => ({ endpoints: [] });
