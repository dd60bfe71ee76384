import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useOnline } from '@/platform/connection';
import { errorMessage } from '@/platform/errorMessage';
import { toast } from '@/platform/toast';
import { HeroCard, IconButton, ProgressBar, Row, space, Text } from '@/ui';
import { regenerateCode } from '../data/blockActions';
import { useRegister } from '../data/registerStore';
import { useCountdown, type Countdown } from '../useCountdown';
import { CodeText } from './CodeText';
import { NoCode, type StartProps } from './NoCode';

const WIDEST_CODE = 330;

export function CodeCard(start: StartProps) {
  const { t } = useTranslation();
  const block = useRegister((register) => register.block);
  const countdown = useCountdown(block.code);
  return (
    <HeroCard style={styles.card}>
      <Text variant="label" color="heroMuted" centered>
        {t('attendance.code.label')}
      </Text>
      {countdown ? <LiveCode blockId={block.id} countdown={countdown} /> : <NoCode {...start} />}
    </HeroCard>
  );
}

function LiveCode({ blockId, countdown }: { blockId: string; countdown: Countdown }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const width = Math.min(useWindowDimensions().width - 4 * space.gutter, WIDEST_CODE);
  const regenerate = useMutation({
    mutationFn: regenerateCode,
    onSuccess: () => toast(t('attendance.code.regenerated')),
    onError: (error) => toast(errorMessage(error)),
  });

  async function copy() {
    const isCopied = await setStringAsync(countdown.code).catch(() => false);
    toast(t(isCopied ? 'attendance.code.copied' : 'attendance.code.notCopied'));
  }

  return (
    <>
      <CodeText code={countdown.code} width={width} />
      <ProgressBar onHero value={countdown.share} />
      <Row spread style={styles.controls}>
        <Text
          role="timer"
          variant="strong"
          color={countdown.isEnding ? 'heroWarning' : 'accent'}
          style={styles.timer}
        >
          {t('attendance.code.expiresIn', { time: countdown.time })}
        </Text>
        <Row>
          <IconButton
            variant="dark"
            icon="copy-outline"
            label={t('attendance.code.copy')}
            onPress={() => void copy()}
          />
          <IconButton
            variant="dark"
            icon="expand-outline"
            label={t('attendance.code.project')}
            onPress={() => navigation.navigate('Projector', { blockId })}
          />
          <IconButton
            variant="dark"
            icon="refresh-outline"
            label={t('attendance.code.regenerate')}
            disabled={!isOnline}
            busy={regenerate.isPending}
            onPress={() => regenerate.mutate(blockId)}
          />
        </Row>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  controls: { marginTop: space.xs },
  timer: { fontVariant: ['tabular-nums'] },
});
