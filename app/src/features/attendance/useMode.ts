import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { RootScreenProps } from '@/navigation/routes';
import { reasonOf } from '@/platform/api';
import { useOnline } from '@/platform/connection';
import { errorMessage } from '@/platform/errorMessage';
import { toast } from '@/platform/toast';
import { openBlock, type Mode } from './data/blockActions';
import { useBlock } from './data/registerStore';

type Props = RootScreenProps<'Block'>;

/**
 * The route's `mode` asks to start that mode, and becomes its `view` once the server has answered.
 * So one tap outlasts a dropped connection, and a reload issues no code.
 */
export function useMode() {
  const navigation = useNavigation<Props['navigation']>();
  const { mode, view } = useRoute<Props['route']>().params;
  const { block, refusal } = useBlock();
  const isOnline = useOnline();
  const canOpen = !refusal('open');
  const [firstView] = useState<Mode>(canOpen && isOnline ? 'code' : 'manual');
  const asked = mode && (mode === 'code' ? 'code' : 'manual');
  const needsServer = canOpen && (asked === 'code' || block.state === 'scheduled');

  useEffect(() => {
    if (!asked || (needsServer && !isOnline)) return;
    let isCurrent = true;
    const settle = () => isCurrent && navigation.setParams({ mode: undefined, view: asked });
    if (!needsServer) return void settle();
    openBlock(block.id, asked).then(settle, (error: unknown) => {
      if (!isCurrent || reasonOf(error) === 'unreachable') return;
      // Marks open the block by themselves, so only a missing code is worth a message.
      if (asked === 'code') toast(errorMessage(error));
      settle();
    });
    return () => {
      isCurrent = false;
    };
  }, [asked, needsServer, isOnline, block.id, navigation]);

  return {
    view: asked ?? view ?? firstView,
    isStartingCode: asked === 'code',
    startCode: () => navigation.setParams({ mode: 'code' }),
    // Looking at the code's side must not issue one.
    show: (next: Mode) => navigation.setParams({ mode: next === 'manual' ? next : undefined, view: next }),
  };
}
