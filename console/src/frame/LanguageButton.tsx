import { Button } from '@mui/material';
import { setLanguage, useLanguage } from '../locales';
import { Icon } from '../ui/Icon';

/** Offers the other language, in that language. */
export function LanguageButton() {
  const other = useLanguage() === 'es' ? 'en' : 'es';
  return (
    <Button lang={other} startIcon={<Icon name="language-outline" />} onClick={() => setLanguage(other)}>
      {other === 'es' ? 'Español' : 'English'}
    </Button>
  );
}
