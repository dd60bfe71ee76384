import { StyleSheet } from 'react-native';
import type { ChoiceProps } from './choice';
import { controlLooks } from './controlLooks';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { radius, size, space, textGrowth } from './theme';
import { Touchable } from './Touchable';

/** Switches between two or three views of one screen. */
export function Segments<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <Row role="tablist" aria-label={label}>
      {options.map((option) => {
        const selected = option.value === value;
        const { text, box } = controlLooks[selected ? 'primary' : 'unselected'];
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, box]}
          >
            {option.icon && <Icon name={option.icon} size={17} color={text} />}
            <Text variant="strong" color={text} centered maxFontSizeMultiplier={textGrowth.limited}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
  },
});
