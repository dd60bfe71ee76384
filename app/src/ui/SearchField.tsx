import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';
import { textGrowth } from './theme';

interface Props {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: Props) {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      maxFontSizeMultiplier={textGrowth.limited}
      enterKeyHint="search"
      leading={<Icon name="search-outline" size={18} color="muted" />}
      trailing={
        value !== '' && (
          <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChangeText('')} />
        )
      }
    />
  );
}
