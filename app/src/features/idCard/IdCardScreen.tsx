import { isCardValid } from '@university-staff/core/idCard';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '@/platform/clock';
import { useOnline } from '@/platform/connection';
import { useFormat } from '@/platform/format';
import { useSession, useStaff } from '@/platform/session';
import { dotted } from '@/platform/text';
import { useUniversity } from '@/platform/university';
import { useRefreshOnReturn } from '@/platform/useRefreshOnReturn';
import { HeroCard, Notice, Row, Screen, space, TabHeader, Text } from '@/ui';
import { CardField } from './CardField';
import { Holder } from './Holder';
import { useProfile } from './queries';
import { RotatingCode } from './RotatingCode';
import { useCardSizes } from './useCardSizes';

/** Drawn from what the device holds, so it never waits for a request. */
export function IdCardScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const sizes = useCardSizes();
  const university = useUniversity();
  const idKey = useSession((session) => session.idKey);
  const signedIn = useStaff();
  const profile = useProfile();
  useRefreshOnReturn(profile);

  const staff = profile.data ?? signedIn;
  const isValid = isCardValid(staff, useToday());
  const cacheTime = profile.data && format.cacheTime(profile.dataUpdatedAt);
  const subtitle = !online && cacheTime ? format.lastUpdated(profile.dataUpdatedAt) : university?.name;

  return (
    <Screen
      header={<TabHeader title={t('common.screens.IdCard')} subtitle={subtitle} />}
      onRefresh={profile.refetch}
    >
      <HeroCard>
        <Holder staff={staff} />
        <Row spread wrap>
          <CardField label={t('idCard.staffNumber')} value={staff.staffNumber} />
          <CardField
            label={t('idCard.validUntil')}
            value={format.day(staff.cardValidUntil, 'full')}
            color={isValid ? 'onHero' : 'heroWarning'}
          />
        </Row>
        {!online && (
          <Text variant={sizes.largeText} color="heroMuted" centered style={styles.watermark}>
            {dotted(t('common.offline'), cacheTime)}
          </Text>
        )}
        {!isValid && <Notice tone="danger" message={t('idCard.expired')} />}
        {isValid && idKey && <RotatingCode idKey={idKey} />}
      </HeroCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // It takes a line of its own, since a scanner could not read a code under it.
  watermark: { letterSpacing: 2, opacity: 0.8, marginVertical: space.xs, transform: [{ rotate: '-4deg' }] },
});
