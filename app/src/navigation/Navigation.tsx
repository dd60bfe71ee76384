import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import Constants from 'expo-constants';
import { hide } from 'expo-splash-screen';
import { useTranslation } from 'react-i18next';
import { NotifyScreen } from '@/features/alerts';
import { BlockScreen, ProjectorScreen } from '@/features/attendance';
import { SignInScreen } from '@/features/auth';
import { CourseScreen } from '@/features/courses';
import { EventScreen } from '@/features/events';
import { LogbookEditorScreen } from '@/features/logbook';
import { NewsItemScreen } from '@/features/news';
import { ActivityScreen } from '@/features/outreach';
import { useSession } from '@/platform/session';
import { dotted } from '@/platform/text';
import { colors } from '@/ui';
import { moveFocusWith } from './keyboard';
import { linking } from './linking';
import { MainDrawer } from './MainDrawer';
import type { RootParams } from './routes';

const Root = createNativeStackNavigator<RootParams>();

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.ink, background: colors.page, border: colors.border },
};

/** A person's screens are the only ones that exist, so neither a link nor history reaches another's. */
export function Navigation() {
  const { t } = useTranslation();
  const staff = useSession((session) => session.staff);
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: (options) => dotted(options?.title, Constants.expoConfig?.name) }}
      onReady={hide}
      onStateChange={moveFocusWith}
    >
      <Root.Navigator
        // Keeps a link that was opened before sign-in, and follows it afterwards.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        screenOptions={{ headerShown: false }}
      >
        {staff ? (
          <>
            <Root.Screen name="Main" component={MainDrawer} />
            <Root.Screen name="NewsItem" component={NewsItemScreen} />
            <Root.Screen name="Activity" component={ActivityScreen} />
            <Root.Screen name="Event" component={EventScreen} />
          </>
        ) : (
          <Root.Screen name="SignIn" component={SignInScreen} options={{ title: t('auth.signIn') }} />
        )}
        {staff?.role === 'academic' && (
          <>
            <Root.Screen name="Course" component={CourseScreen} />
            <Root.Screen name="Block" component={BlockScreen} />
            <Root.Screen name="Projector" component={ProjectorScreen} />
            <Root.Screen name="LogbookEditor" component={LogbookEditorScreen} />
            <Root.Screen name="Notify" component={NotifyScreen} />
          </>
        )}
      </Root.Navigator>
    </NavigationContainer>
  );
}
