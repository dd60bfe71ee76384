import './zodWithoutEval';
import './fonts.css';
import { universityRoutes } from '@university-staff/core/university';
import { Admin, CanAccess, Layout, Resource, type LayoutProps } from 'react-admin';
import { createRoot } from 'react-dom/client';
import { call } from './api';
import { authProvider } from './authProvider';
import { TimeZone } from './clock';
import { dataProvider } from './dataProvider';
import { icons } from './icons';
import { ImportPage } from './import/ImportPage';
import { i18nProvider } from './locales';
import { resources } from './resources';
import { SignInAgain } from './SignInAgain';
import { SignInPage } from './SignInPage';
import { theme } from './theme';

const root = createRoot(document.getElementById('root') ?? document.body);
const providers = { authProvider, dataProvider, i18nProvider };

function Frame({ children }: LayoutProps) {
  return (
    <Layout>
      {children}
      <SignInAgain />
    </Layout>
  );
}

call(universityRoutes.university).then(
  ({ timeZone }) =>
    root.render(
      <TimeZone value={timeZone}>
        <Admin
          {...providers}
          theme={theme}
          darkTheme={null}
          title="University Staff"
          layout={Frame}
          loginPage={SignInPage}
          requireAuth
          disableTelemetry
        >
          {Object.entries(resources).map(([name, pages]) => (
            <Resource key={name} name={name} icon={icons[name]} {...pages} />
          ))}
          <Resource
            name="import"
            icon={icons.import}
            list={
              <CanAccess action="list" resource="import">
                <ImportPage />
              </CanAccess>
            }
          />
        </Admin>
      </TimeZone>,
    ),
  (error: Error) => root.render(i18nProvider.translate(error.message)),
);
