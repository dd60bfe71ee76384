import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  icon: IconName;
  children: string;
  onHero?: boolean;
}

/** One line of a detail, such as its date or its place. */
export function Fact({ icon, children, onHero }: Props) {
  return (
    <Row gap="between">
      <Icon name={icon} size={18} color={onHero ? 'accent' : 'accentText'} />
      <Text selectable color={onHero ? 'onHero' : 'ink'}>
        {children}
      </Text>
    </Row>
  );
}
