import { InspectionScreen } from '../../screens/common/inspection/InspectionScreen';
import { OutboxScreen } from '../../screens/common/outbox/OutboxScreen';
import { PhotoViewerScreen } from '../../screens/common/photos/PhotoViewerScreen';
import { Stack } from '../navigators';

export const commonScreens = (
  <Stack.Group>
    <Stack.Screen name="Inspection" component={InspectionScreen} />
    <Stack.Screen name="Outbox" component={OutboxScreen} />
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      // On iOS 26, panning a zoomed photo to the right would otherwise go back.
      options={{ animation: 'fade', fullScreenGestureEnabled: false }}
    />
  </Stack.Group>
);
