import { type ColorName, colors } from './theme';

interface Look {
  text: ColorName;
  box: { backgroundColor: string; borderColor: string };
}

const look = (text: ColorName, fill: ColorName, border = fill): Look => ({
  text,
  box: { backgroundColor: colors[fill], borderColor: colors[border] },
});

/** The colours of buttons, segments and chips. `light` and `dark` sit on a hero card. */
export const controlLooks = {
  primary: look('onHero', 'ink'),
  secondary: look('ink', 'card', 'border'),
  quiet: look('ink', 'card'),
  danger: look('onHero', 'danger'),
  light: look('ink', 'page'),
  dark: look('onHero', 'heroControl'),
  unselected: look('neutral', 'card', 'border'),
  disabled: look('neutral', 'track'),
};

export type ButtonVariant = Exclude<keyof typeof controlLooks, 'unselected' | 'disabled'>;

export function buttonLook(variant: ButtonVariant, disabled = false): Look {
  if (!disabled) return controlLooks[variant];
  return variant === 'light' || variant === 'dark' ? look('heroMuted', 'heroControl') : controlLooks.disabled;
}
