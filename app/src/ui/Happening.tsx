import { HeroCard } from './Card';
import { Fact } from './Fact';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  description: string;
  day: string;
  time: string;
  place: string;
  people?: string;
}

/** The page of something that takes place: its facts on a black card, and its text below. */
export function Happening({ title, description, day, time, place, people }: Props) {
  const facts = [
    ['calendar-outline', day],
    ['time-outline', time],
    ['location-outline', place],
    ['people-outline', people],
  ] as const;
  return (
    <Stack gap="gutter">
      <HeroCard>
        <Text variant="heading" color="onHero" role="heading" aria-level={2}>
          {title}
        </Text>
        {facts.map(([icon, text]) =>
          text ? (
            <Fact key={icon} icon={icon} onHero>
              {text}
            </Fact>
          ) : null,
        )}
      </HeroCard>
      <Text selectable>{description}</Text>
    </Stack>
  );
}
