import { StyleSheet, View } from 'react-native';
import { Card, Icon, Row, Text, useIsNarrow } from '../../../components/ui';
import { getNextStep } from '../../../domain/navigation/path';
import { COMPACT_FONT_SCALE_LIMIT } from '../../../theme/tokens';
import { formatDistance, MANOEUVRE_ICONS } from './routeLabels';

function describeManoeuvre({ stop, path, progress: { status, alongM } }) {
  if (status === 'arrived') {
    return { icon: MANOEUVRE_ICONS.arrive, title: 'You have arrived', detail: stop.siteName };
  }
  if (status === 'off_route') {
    const detail = 'Watch for height and load signs';
    return { icon: 'map-marker-question-outline', title: 'Off route', detail };
  }
  if (status === 'approaching') {
    const detail = path.steps[0].instruction;
    return { icon: MANOEUVRE_ICONS.depart, title: 'Join the route', detail };
  }
  const step = getNextStep(path, alongM);
  const title = formatDistance(step.alongM - alongM);
  return { icon: MANOEUVRE_ICONS[step.manoeuvre], title, detail: step.instruction };
}

export function ManoeuvreCard(props) {
  const isNarrow = useIsNarrow();
  const { icon, title, detail } = describeManoeuvre(props);
  return (
    <Card tone="primary" accessible>
      <Row gap={isNarrow ? 'md' : 'lg'}>
        <Icon name={icon} size={isNarrow ? 44 : 60} color="onPrimary" />
        <View style={styles.labels}>
          <Text variant={isNarrow ? 'figure' : 'display'} color="onPrimary">
            {title}
          </Text>
          <Text
            variant="button"
            color="onPrimary"
            numberOfLines={3}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {detail}
          </Text>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ labels: { flex: 1 } });
