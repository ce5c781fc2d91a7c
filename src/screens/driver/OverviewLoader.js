import { useNavigation } from '@react-navigation/native';
import { Header, QueryState, Screen } from '../../components/ui';
import { useDriverOverview } from '../../hooks/useDriverOverview';

/** Renders children(overview), a whole screen, or a loading or error screen until it has arrived. */
export function OverviewLoader({ title, children }) {
  const navigation = useNavigation();
  const query = useDriverOverview();
  if (query.data) return children(query.data);
  return (
    <Screen header={<Header title={title} onBack={navigation.goBack} />}>
      <QueryState query={query} />
    </Screen>
  );
}
