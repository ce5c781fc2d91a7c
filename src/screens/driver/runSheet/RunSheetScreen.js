import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SyncStatusPill } from '../../../components/SyncStatusPill';
import {
  Banner,
  EmptyState,
  Header,
  ListCard,
  ListRow,
  QueryState,
  Row,
  Screen,
  Section,
  Skeleton,
} from '../../../components/ui';
import { useCurrentRunSheet, useDriverRunSheets } from '../../../hooks/useDriverRunSheets';
import { formatCount, formatRelativeDay, joinDetails } from '../../../utils/format';
import { RunSheetNotices } from './RunSheetNotices';
import { StopTimelineScreen } from './StopTimelineScreen';

const SKELETON_CARD_HEIGHTS = [148, 84, 84, 84];

function TimelineSkeleton() {
  return (
    <>
      <Skeleton width="45%" height={20} />
      <Skeleton height={6} />
      {SKELETON_CARD_HEIGHTS.map((height, index) => (
        <Row key={index} align="flex-start">
          <Skeleton width={34} height={34} />
          <View style={styles.skeletonCard}>
            <Skeleton height={height} />
          </View>
        </Row>
      ))}
    </>
  );
}

function OtherRunSheets({ title, runSheets, todayKey }) {
  const navigation = useNavigation();
  if (runSheets.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {runSheets.map(({ id, date, stops }) => (
          <ListRow
            key={id}
            icon="calendar-blank-outline"
            title={formatRelativeDay(date, todayKey)}
            subtitle={joinDetails(formatCount(stops.length, 'stop'), stops[0].siteName)}
            onPress={() => navigation.navigate('OtherRunSheet', { runSheetId: id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function RunSheetScreen({ navigation }) {
  const query = useDriverRunSheets();
  const { shift, runSheet, todayKey } = useCurrentRunSheet();
  const otherRunSheets = query.data?.filter(({ id }) => id !== runSheet?.id) ?? [];
  const isUpcoming = ({ shiftStatus, date }) => shiftStatus === 'planned' && date >= todayKey;

  const header = <Header title="Run-sheet" trailing={<SyncStatusPill />} />;
  const otherSections = (
    <>
      <OtherRunSheets
        title="Coming up"
        runSheets={otherRunSheets.filter(isUpcoming)}
        todayKey={todayKey}
      />
      <OtherRunSheets
        title="Earlier"
        runSheets={otherRunSheets.filter((other) => !isUpcoming(other))}
        todayKey={todayKey}
      />
    </>
  );

  if (runSheet) {
    return (
      <StopTimelineScreen
        header={header}
        query={query}
        runSheet={runSheet}
        isCurrent
        leading={
          <>
            <RunSheetNotices />
            {shift?.status === 'planned' && shift.id === runSheet.id ? (
              <Banner
                icon="clipboard-check-outline"
                message="Start your shift before you drive."
                action={{ label: 'Go to Home', onPress: () => navigation.navigate('Home') }}
              />
            ) : null}
          </>
        }
        trailing={otherSections}
      />
    );
  }

  return (
    <Screen header={header} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<TimelineSkeleton />}>
        {() => (
          <>
            <RunSheetNotices />
            <EmptyState
              illustration="map"
              title="No run-sheet today"
              message="Stops appear here as soon as the office adds them to your shift."
              action={{
                label: 'See my roster',
                variant: 'secondary',
                onPress: () => navigation.navigate('Roster'),
              }}
            />
            {otherSections}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ skeletonCard: { flex: 1 } });
