import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';
import { useCourse } from '@/features/courses/queries';
import type { RootScreenProps } from '@/navigation/routes';
import { errorMessage } from '@/platform/errorMessage';
import { toast } from '@/platform/toast';
import { colors, IconButton, ProgressBar, Row, size, space, Stack, Text } from '@/ui';
import { BlockLoader } from './components/BlockLoader';
import { CodeText } from './components/CodeText';
import { NoCode } from './components/NoCode';
import { WholeWindow } from './components/WholeWindow';
import { openBlock } from './data/blockActions';
import { useRegister } from './data/registerStore';
import { useCountdown } from './useCountdown';

/** The code for the back of a hall. It shows no names. */
export function ProjectorScreen({ route }: RootScreenProps<'Projector'>) {
  const { blockId } = route.params;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <BlockLoader key={blockId} blockId={blockId}>
      {(isLive) => <Projector isLive={isLive} />}
    </BlockLoader>
  );
}

function Projector({ isLive }: { isLive: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const window = useWindowDimensions();
  const block = useRegister((register) => register.block);
  const counts = useRegister(useShallow((register) => register.counts));
  const course = useCourse(block.sectionId).data;
  const countdown = useCountdown(block.code);
  const start = useMutation({
    mutationFn: () => openBlock(block.id, 'code'),
    onError: (error) => toast(errorMessage(error)),
  });
  const width = Math.min(window.width - left - right - 2 * space.gutter, window.height * 1.7);
  const large = { fontSize: Math.max(20, width / 24), lineHeight: Math.max(26, width / 19) };

  return (
    <WholeWindow label={t('attendance.code.project')} onClose={() => navigation.goBack()}>
      <StatusBar hidden />
      <View
        style={[
          styles.stage,
          { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
        ]}
      >
        <Row spread style={styles.bar}>
          <Text variant="heading" role="heading" color="heroMuted" numberOfLines={2} style={large}>
            {course?.name ?? t('attendance.title')}
          </Text>
          <IconButton
            variant="dark"
            icon="contract-outline"
            label={t('attendance.code.stopProjecting')}
            onPress={() => navigation.goBack()}
          />
        </Row>
        <Stack
          gap="gutter"
          style={[styles.centre, { width: countdown ? width : Math.min(width, size.column) }]}
        >
          {countdown ? (
            <>
              <CodeText code={countdown.code} width={width} />
              <ProgressBar onHero value={countdown.share} />
              <Text
                role="timer"
                variant="heading"
                color={countdown.isEnding ? 'heroWarning' : 'accent'}
                centered
                style={[large, styles.timer]}
              >
                {t('attendance.code.expiresIn', { time: countdown.time })}
              </Text>
            </>
          ) : (
            <NoCode isStarting={start.isPending} onStart={() => start.mutate()} />
          )}
        </Stack>
        <Text variant="heading" color="onHero" centered style={[large, styles.bar]}>
          {isLive ? t('attendance.count.ofRoster', counts) : t('attendance.reconnecting')}
        </Text>
      </View>
    </WholeWindow>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: colors.hero },
  bar: { padding: space.gutter, flexShrink: 0 },
  centre: { flex: 1, alignSelf: 'center', justifyContent: 'center' },
  timer: { fontVariant: ['tabular-nums'] },
});
