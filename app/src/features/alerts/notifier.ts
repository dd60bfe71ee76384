import { type AlertInput, alertRoutes, type StudentAlert } from '@university-staff/core/alerts';
import { attendanceRoutes, type Block } from '@university-staff/core/attendance';
import { createContext } from 'react';
import { reloadBlock } from '@/features/attendance/data/blockCache';
import { refreshTeaching } from '@/features/courses/queries';
import { call } from '@/platform/api';
import { queryClient } from '@/platform/queries';
import { ignoreFailure } from '@/platform/storage';

export type Delivery = Pick<StudentAlert, 'recipients' | 'delivered' | 'failed'> &
  Partial<Pick<StudentAlert, 'untoldSectionIds'>>;

export interface StudentNotifier {
  send(alert: AlertInput): Promise<Delivery>;
}

function showCancelled(blockId: string) {
  queryClient.setQueriesData<Block[]>({ queryKey: [attendanceRoutes.myBlocks.path] }, (blocks) =>
    blocks?.map((block) => (block.id === blockId ? { ...block, state: 'cancelled' } : block)),
  );
  void refreshTeaching();
  reloadBlock(blockId).catch(ignoreFailure);
}

const serverNotifier: StudentNotifier = {
  async send(alert) {
    const sent = await call(alertRoutes.send, { body: alert });
    if (sent.blockId) showCancelled(sent.blockId);
    return sent;
  },
};

export const NotifierContext = createContext(serverNotifier);
