import { ListCard, Section } from '../../../components/ui';
import { BreachRow } from '../fatigue/BreachRow';

export function BreachSection({ title, breaches, onOpenDay }) {
  if (breaches.length === 0) return null;
  return (
    <Section title={title} isCompact>
      <ListCard>
        {breaches.map((breach) => (
          <BreachRow
            key={breach.id}
            breach={breach}
            onPress={onOpenDay && (() => onOpenDay(breach.day))}
          />
        ))}
      </ListCard>
    </Section>
  );
}
