import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { chooseLanguage, useLanguageChoice } from '@/platform/i18n';
import { useUniversity } from '@/platform/university';
import { Chip, DemoMark, Row, Screen, SectionTitle, TabHeader, Text } from '@/ui';
import { ProfileCard } from './ProfileCard';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen() {
  const { t } = useTranslation();
  const university = useUniversity();
  const { choice } = useLanguageChoice();
  // A language keeps its own name, so that someone lost in the other one can find it.
  const languages = [
    ['device', t('settings.deviceLanguage')],
    ['es', 'Español'],
    ['en', 'English'],
  ] as const;

  return (
    <Screen
      header={
        <TabHeader title={t('common.screens.Settings')} subtitle={university?.name} trailing={<DemoMark />} />
      }
      footer={
        <>
          <SignOutButton />
          <Text variant="meta" centered>
            {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
          </Text>
        </>
      }
    >
      <ProfileCard />
      <SectionTitle>{t('settings.language')}</SectionTitle>
      <Row wrap role="radiogroup" aria-label={t('settings.language')}>
        {languages.map(([value, label]) => (
          <Chip key={value} label={label} selected={value === choice} onPress={() => chooseLanguage(value)} />
        ))}
      </Row>
    </Screen>
  );
}
