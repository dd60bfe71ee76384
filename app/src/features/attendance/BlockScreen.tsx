import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '@/navigation/routes';
import { useCourse } from '@/features/courses/queries';
import { useFormat } from '@/platform/format';
import { capitalize, dotted } from '@/platform/text';
import { BlockStateBadge, DetailHeader, Screen, Segments, useKeyboardOpen } from '@/ui';
import { BlockFooter } from './components/BlockFooter';
import { BlockLoader } from './components/BlockLoader';
import { BulkMarking } from './components/BulkMarking';
import { CodeMode } from './components/CodeMode';
import { ManualMode } from './components/ManualMode';
import { NoClass } from './components/NoClass';
import { publishBlock } from './data/blockCache';
import { useBlock } from './data/registerStore';
import { useManualTools } from './useManualTools';
import { useMode } from './useMode';

export function BlockScreen({ route }: RootScreenProps<'Block'>) {
  const { blockId, studentId } = route.params;
  useFocusEffect(useCallback(() => () => publishBlock(blockId), [blockId]));
  return (
    <BlockLoader key={blockId} blockId={blockId}>
      {(isLive) => <Block isLive={isLive} studentId={studentId} />}
    </BlockLoader>
  );
}

function Block({ isLive, studentId }: { isLive: boolean; studentId: string | undefined }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { block } = useBlock();
  const { view, show, startCode, isStartingCode } = useMode();
  const tools = useManualTools(studentId);
  const isTyping = useKeyboardOpen();
  const header = (
    <DetailHeader
      title={useCourse(block.sectionId).data?.name ?? t('attendance.title')}
      subtitle={dotted(capitalize(format.day(block.date)), `${block.start}–${block.end}`, block.room)}
      trailing={<BlockStateBadge state={block.state} />}
    />
  );

  if (block.state === 'holiday' || block.state === 'cancelled')
    return <NoClass header={header} cause={block.state} />;
  // On a small phone, the keyboard and the footer together leave no room for the students found.
  const footer = !isTyping && (
    <>
      {view === 'manual' && <BulkMarking tools={tools} />}
      <BlockFooter />
    </>
  );
  return (
    <Screen header={header} footer={footer} scroll={false}>
      <Segments
        label={t('attendance.mode.label')}
        value={view}
        onChange={show}
        options={[
          { value: 'code', label: t('attendance.mode.code'), icon: 'keypad-outline' },
          { value: 'manual', label: t('attendance.mode.manual'), icon: 'list-outline' },
        ]}
      />
      {view === 'code' ? (
        <CodeMode isLive={isLive} isStarting={isStartingCode} onStart={startCode} />
      ) : (
        <ManualMode tools={tools} />
      )}
    </Screen>
  );
}
