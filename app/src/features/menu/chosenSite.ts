import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStorage } from '@/platform/storage';

/** People eat where they work, so the menu opens on the site chosen last. */
export const useChosenSite = create<{ name?: string }>()(
  persist(() => ({}), { name: 'menu-site', storage: createJSONStorage(() => deviceStorage) }),
);

export const chooseSite = (name: string) => useChosenSite.setState({ name });
