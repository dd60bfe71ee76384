import { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Admin, Resource } from 'react-admin';
import { Frame } from './frame/Frame';
import { SignInPage } from './frame/SignInPage';
import { ImportPage } from './import/ImportPage';
import { i18nProviders, useLanguage } from './locales';
import { authProvider } from './platform/authProvider';
import { dataProvider } from './records/dataProvider';
import { kinds } from './records/kinds';
import { NewRecord, StoredRecord } from './records/RecordForm';
import { RecordList } from './records/RecordList';
import { DeadEnd } from './ui/DeadEnd';
import { Loading } from './ui/states';
import { theme } from './ui/theme';

// A call fails at once, also with no connection, and the page offers to try again.
const AT_ONCE = { retry: false, networkMode: 'always' } as const;
const queryClient = new QueryClient({ defaultOptions: { queries: AT_ONCE, mutations: AT_ONCE } });

export function App() {
  const language = useLanguage();
  useEffect(() => document.documentElement.setAttribute('lang', language), [language]);
  return (
    <Admin
      {...{ authProvider, dataProvider, queryClient, theme }}
      i18nProvider={i18nProviders[language]}
      darkTheme={null}
      layout={Frame}
      loginPage={SignInPage}
      loading={Loading}
      catchAll={DeadEnd}
      accessDenied={DeadEnd}
      requireAuth
      disableTelemetry
    >
      {Object.entries(kinds).map(([name, kind]) => (
        <Resource
          key={name}
          name={name}
          options={{ icon: kind.icon }}
          recordRepresentation={kind.titleOf}
          list={<RecordList kind={kind} />}
          create={<NewRecord kind={kind} />}
          edit={<StoredRecord kind={kind} />}
        />
      ))}
      <Resource name="import" options={{ icon: 'cloud-upload-outline' }} list={ImportPage} />
    </Admin>
  );
}
