import { useTranslate } from 'react-admin';
import { Page } from './Page';
import { Empty } from './states';

/** A page that does not exist, or not for this account. */
export function DeadEnd() {
  const translate = useTranslate();
  return (
    <Page title={translate('deadEnd.title')}>
      <Empty message={translate('deadEnd.message')} />
    </Page>
  );
}
