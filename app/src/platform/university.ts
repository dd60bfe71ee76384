import type { University } from '@university-staff/core/university';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStorage } from './storage';

export const universityStore = create<{ university: University | null }>()(
  persist((): { university: University | null } => ({ university: null }), {
    name: 'university',
    storage: createJSONStorage(() => deviceStorage),
  }),
);

/** null until this device first reaches the server. */
export const useUniversity = () => universityStore((state) => state.university);
