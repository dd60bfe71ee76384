import { MarkStatus } from '@university-staff/core/attendance';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, Icon, type IconName, markStatusTones, radius, size, tones, Touchable } from '@/ui';
import { toggleMark } from '../data/marking';
import type { Student } from '../data/register';
import { useCurrentRegister } from '../data/registerStore';

const ICONS: Record<MarkStatus, IconName> = {
  present: 'checkmark',
  absent: 'close',
  justified: 'document-text-outline',
};

interface Props {
  student: Student;
  status: MarkStatus | undefined;
  disabled: boolean;
}

export function MarkToggles({ student: { studentId, name }, status, disabled }: Props) {
  const { t } = useTranslation();
  const currentRegister = useCurrentRegister();
  return MarkStatus.options.map((option) => {
    const isOn = option === status;
    const fill = colors[tones[markStatusTones[option]].text];
    return (
      <Touchable
        key={option}
        aria-label={`${t(`common.markStatus.${option}`)}: ${name}`}
        aria-pressed={isOn}
        accessibilityState={{ selected: isOn }}
        disabled={disabled}
        onPress={() => void toggleMark(currentRegister(), studentId, option)}
        style={[
          styles.toggle,
          isOn && { backgroundColor: fill, borderColor: fill },
          disabled && styles.disabled,
        ]}
      >
        <Icon name={ICONS[option]} color={isOn ? 'onHero' : 'neutral'} />
      </Touchable>
    );
  });
}

const styles = StyleSheet.create({
  toggle: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  disabled: { opacity: 0.4 },
});
