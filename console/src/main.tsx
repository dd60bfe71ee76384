import './zodWithoutEval';
import './fonts.css';
import { universityRoutes } from '@university-staff/core/university';
import { Admin, CanAccess, Resource } from 'react-admin';
import { createRoot } from 'react-dom/client';
import { call } from './api';
import { authProvider } from './authProvider';
import { TimeZone } from './clock';
import { dataProvider } from './dataProvider';
import { ImportPage } from './import/ImportPage';
import { i18nProvider } from './locales';
import { resources } from './resources';
import { SignInPage } from './SignInPage';
import { theme } from './theme';

const root = createRoot(document.getElementById('root') ?? document.body);
const providers = { authProvider, dataProvider, i18nProvider };

call(universityRoutes.university).then(
  ({ timeZone }) =>
    root.render(
      <TimeZone value={timeZone}>
        <Admin
          {...providers}
          theme={theme}
          darkTheme={null}
          title="University Staff"
          loginPage={SignInPage}
          requireAuth
          disableTelemetry
        >
          {Object.entries(resources).map(([name, pages]) => (
            <Resource key={name} name={name} {...pages} />
          ))}
          <Resource
            name="import"
            list={
              <CanAccess action="list" resource="import">
                <ImportPage />
              </CanAccess>
            }
          />
        </Admin>
      </TimeZone>,
    ),
  () => root.render(i18nProvider.translate('refusals.unreachable')),
);
