import { StyleSheet } from 'react-native';
import { InspectionRow } from '../../../components/InspectionRow';
import { SyncStatusPill } from '../../../components/SyncStatusPill';
import {
  Card,
  DetailSkeleton,
  EmptyState,
  Header,
  IconTile,
  ListCard,
  ListRow,
  ListScreen,
  QueryState,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '../../../components/ui';
import { useAssignment, useDriverOverview } from '../../../hooks/useDriverOverview';
import { useInspectionHistory } from '../../../hooks/useInspections';
import { DraftCard } from './DraftCard';
import { useOpenInspection } from './useOpenInspection';

function KindCard({ icon, title, description, isSuggested, onPress }) {
  return (
    <Card tone={isSuggested ? 'primary' : undefined} onPress={onPress} style={styles.kindCard}>
      <Stack>
        <IconTile icon={icon} />
        <Stack gap="xs">
          <Text variant="heading" color={isSuggested ? 'onPrimary' : 'text'}>
            {title}
          </Text>
          <Text variant="meta" color={isSuggested ? 'onPrimarySecondary' : 'secondary'}>
            {description}
          </Text>
        </Stack>
      </Stack>
    </Card>
  );
}

function KindChoice({ overview }) {
  const { assignment } = useAssignment(overview);
  const openInspection = useOpenInspection({ overview, assignment });
  const isPostTripNext = assignment.isActive && !assignment.swap;
  return (
    <Row align="stretch">
      <KindCard
        icon="clipboard-check-outline"
        title="Pre-trip"
        description="Before you drive"
        isSuggested={!isPostTripNext}
        onPress={() => openInspection('pre')}
      />
      <KindCard
        icon="flag-checkered"
        title="Post-trip"
        description="After you drive"
        isSuggested={isPostTripNext}
        onPress={() => openInspection('post')}
      />
    </Row>
  );
}

export function InspectScreen({ navigation }) {
  const overviewQuery = useDriverOverview();
  const { query, items } = useInspectionHistory();
  const header = <Header title="Inspections" trailing={<SyncStatusPill />} />;

  if (!overviewQuery.data) {
    return (
      <Screen header={header}>
        <QueryState query={overviewQuery} skeleton={<DetailSkeleton />} />
      </Screen>
    );
  }
  return (
    <ListScreen
      header={header}
      query={query}
      items={items}
      renderItem={({ item }) => <InspectionRow inspection={item} />}
      listHeader={
        <>
          <DraftCard />
          <KindChoice overview={overviewQuery.data} />
          <ListCard>
            <ListRow
              icon="car-wrench"
              tone="warning"
              title="Report a defect"
              subtitle="Between inspections"
              onPress={() => navigation.navigate('ReportDefect')}
            />
          </ListCard>
          <Section title="History" />
        </>
      }
      empty={
        <EmptyState
          title="No inspections yet"
          message="Each one that you sign is kept here, ready to share as a PDF."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ kindCard: { flex: 1 } });
