import { blockStateAt, refusalOf, type BlockAction } from '@university-staff/core/attendance';
import { createContext, use, useEffect, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useNow } from '@/platform/clock';
import { queryClient } from '@/platform/queries';
import { markQueue, waitingMarks } from './markQueue';
import { registerOf, type Register } from './register';
import { storedBlock } from './storedBlock';

export function readRegister(blockId: string, previous?: Register | null) {
  const known = storedBlock(blockId);
  return known && registerOf(known, waitingMarks(blockId), previous);
}

interface RegisterState {
  register: Register | null;
}

type RegisterStore = StoreApi<RegisterState>;

/**
 * Follows the cache and the queue directly. Through React, a mark could leave the queue a frame before
 * the cache's copy of it was drawn. A register that was once known stays until its screen closes.
 */
export function followRegister(store: RegisterStore, blockId: string) {
  const update = () =>
    store.setState(({ register }) => ({ register: readRegister(blockId, register) ?? register }));
  update();
  const stopFollowingQueue = markQueue.subscribe(update);
  const stopFollowingCache = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') update();
  });
  return () => {
    stopFollowingQueue();
    stopFollowingCache();
  };
}

/** Its owner is keyed by the block. */
export function useRegisterStore(blockId: string): RegisterStore {
  const [store] = useState(() => createStore(() => ({ register: readRegister(blockId) })));
  useEffect(() => followRegister(store, blockId), [store, blockId]);
  return store;
}

export const RegisterContext = createContext<RegisterStore | null>(null);

function useProvidedStore() {
  const store = use(RegisterContext);
  if (!store) throw new Error('A register needs a RegisterContext');
  return store;
}

function registerIn({ register }: RegisterState) {
  if (!register) throw new Error('A RegisterContext needs a known block');
  return register;
}

/** Redraws only when the selected part changes. */
export const useRegister = <Part>(select: (register: Register) => Part) =>
  useStore(useProvidedStore(), (state) => select(registerIn(state)));

/** For handlers, which need the register as it is at the tap and no redraw. */
export function useCurrentRegister() {
  const store = useProvidedStore();
  return () => registerIn(store.getState());
}

/** The block in the state that it has now, and why an action on it would be refused. */
export function useBlock() {
  const known = useRegister((register) => register.block);
  const now = useNow();
  const byClock = blockStateAt(known, now);
  // The first mark opens a block, also while it waits to be sent.
  const isOpening = useRegister(({ waiting }) => byClock === 'scheduled' && waiting.size > 0);
  const block = { ...known, state: isOpening ? 'open' : byClock };
  return { block, refusal: (action: BlockAction) => refusalOf(action, block, now) };
}
