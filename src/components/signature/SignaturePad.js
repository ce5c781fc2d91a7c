import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { extendStroke, startStroke } from '../../domain/signature';
import { spacing } from '../../theme/tokens';
import { Button, Card, FieldError, Icon, Row, Text } from '../ui';
import { SignatureInk } from './SignatureInk';
import { useDisableSwipeBack } from './useDisableSwipeBack';

const PAD_HEIGHT = 160;
const UNMEASURED_PAD_WIDTH = 320;
const BASELINE_Y = PAD_HEIGHT - 1;

export function SignaturePad({ value, onChange, title = 'Your signature', caption, error }) {
  const { colors } = useTheme();
  const [padWidth, setPadWidth] = useState(UNMEASURED_PAD_WIDTH);
  const [draft, setDraft] = useState(null);
  // Several touch events can arrive between two renders, so they accumulate in a ref.
  const draftRef = useRef(null);
  const signature = draft ?? value;
  useDisableSwipeBack();

  function updateDraft(nextDraft) {
    draftRef.current = nextDraft;
    setDraft(nextDraft);
  }

  function handleBegin(position) {
    const width = Math.max(padWidth, value?.width ?? 0);
    updateDraft(
      startStroke({ width, height: PAD_HEIGHT, strokes: value?.strokes ?? [] }, position),
    );
  }

  function handleMove(position) {
    if (draftRef.current) updateDraft(extendStroke(draftRef.current, position));
  }

  function handleFinalize() {
    if (draftRef.current) onChange(draftRef.current);
    updateDraft(null);
  }

  /* eslint-disable react-hooks/refs -- The builder stores the callbacks without calling them. */
  // With no minimum distance the pan activates before the enclosing ScrollView can.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(handleBegin)
    .onStart(handleMove)
    .onUpdate(handleMove)
    .onFinalize(handleFinalize)
    .withTestId('signature-pan');
  /* eslint-enable react-hooks/refs */

  return (
    <Card style={[styles.card, Boolean(error) && { borderColor: colors.tones.danger.dot }]}>
      <Row justify="space-between" style={styles.titleRow}>
        <Text variant="bodyStrong">{title}</Text>
        <Button
          variant="text"
          label="Clear"
          aria-label="Clear signature"
          isDisabled={!value}
          onPress={() => onChange(null)}
        />
      </Row>
      <GestureDetector gesture={pan}>
        <View
          testID="signature-pad"
          accessible
          role="img"
          aria-label={value ? 'Signature pad, signed' : 'Signature pad, empty'}
          collapsable={false}
          onLayout={(event) => setPadWidth(Math.round(event.nativeEvent.layout.width))}
          style={styles.pad}
        >
          <View style={styles.layer}>
            <Svg width="100%" height={PAD_HEIGHT}>
              <Line
                x1={0}
                x2="100%"
                y1={BASELINE_Y}
                y2={BASELINE_Y}
                stroke={colors.inputOutline}
                strokeDasharray="3 3"
              />
              {signature ? <SignatureInk signature={signature} strokeWidth={2.5} /> : null}
            </Svg>
          </View>
          <Row
            gap="sm"
            justify="center"
            style={[styles.layer, Boolean(signature) && styles.hidden]}
          >
            <Icon name="draw" color={colors.placeholder} />
            <Text color={colors.placeholder} selectable={false}>
              Sign here
            </Text>
          </Row>
        </View>
      </GestureDetector>
      {caption ? (
        <Text variant="meta" color="secondary">
          {caption}
        </Text>
      ) : null}
      <FieldError message={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  titleRow: { marginTop: -spacing.md, marginBottom: -spacing.sm },
  pad: { height: PAD_HEIGHT },
  layer: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
  hidden: { display: 'none' },
});
