import { useEffect, type ReactElement } from 'react';
import { Admin, CustomRoutes, Resource, memoryStore } from 'react-admin';
import { Route, ScrollRestoration } from 'react-router-dom';
import { dataProvider } from './api/dataProvider';
import { queryClient } from './api/queryClient';
import { areas } from './areas';
import { authProvider } from './auth/authProvider';
import { SIGN_OUT_PATH, SignInPage, SignOutPage } from './auth/pages';
import { NotFound } from './components/states';
import { i18nProvider } from './i18n/i18nProvider';
import { useLanguage } from './i18n/language';
import { AreaPages } from './layout/AreaPages';
import { Crashed } from './layout/Crashed';
import { OfficeLayout } from './layout/OfficeLayout';
import { Splash } from './layout/Splash';
import { theme } from './theme/theme';

// The default store would leave searched names in the browser.
const store = memoryStore();

export function Office(): ReactElement {
  const language = useLanguage();
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  return (
    <>
      <ScrollRestoration />
      <Admin
        disableTelemetry
        requireAuth
        authProvider={authProvider}
        dataProvider={dataProvider}
        i18nProvider={i18nProvider}
        queryClient={queryClient}
        store={store}
        theme={theme}
        layout={OfficeLayout}
        loginPage={SignInPage}
        authCallbackPage={false}
        loading={Splash}
        error={Crashed}
        catchAll={NotFound}
        accessDenied={NotFound}
        authenticationError={NotFound}
      >
        {areas.map((area) => (
          <Resource
            key={area.name}
            name={area.name}
            list={<AreaPages area={area} />}
          />
        ))}
        <CustomRoutes noLayout>
          <Route path={SIGN_OUT_PATH} element={<SignOutPage />} />
        </CustomRoutes>
      </Admin>
    </>
  );
}
