import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { queryClient } from './queries';
import type { QueueSender } from './queue';
import { restoreData, startData } from './start';

// Before the first render, so that it already shows the person's cached screens.
restoreData();

interface Props {
  /** A constant list: each feature's `queueSender`. */
  senders: readonly QueueSender[];
  children: ReactNode;
}

export function DataProvider({ senders, children }: Props) {
  useEffect(() => startData(senders), [senders]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
