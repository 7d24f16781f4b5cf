import { useNavigation } from '@react-navigation/native';

import { Card, ListRow, Section } from '../ui';

/** A list that opens `routes` (`{ name, title, icon }`). It renders nothing when they are empty. */
export function RouteSection({ title, routes }) {
  const navigation = useNavigation();
  if (routes.length === 0) return null;
  return (
    <Section title={title}>
      <Card variant="list">
        {routes.map((route) => (
          <ListRow
            key={route.name}
            icon={route.icon}
            title={route.title}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </Card>
    </Section>
  );
}
