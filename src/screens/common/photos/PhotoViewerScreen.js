import { useState } from 'react';
import {
  Button,
  EmptyState,
  Header,
  QueryState,
  Row,
  ScreenFrame,
  Skeleton,
} from '../../../components/ui';
import { usePhotoUri } from '../../../hooks/usePhotos';
import { ZoomableImage } from './ZoomableImage';

export function PhotoViewerScreen({ navigation, route }) {
  const { photos, initialIndex, title } = route.params;
  const [index, setIndex] = useState(initialIndex);
  const query = usePhotoUri(photos[index], 'full');

  const pager = (
    <Row justify="space-between">
      <Button
        label="Previous"
        variant="secondary"
        size="small"
        isDisabled={index === 0}
        onPress={() => setIndex(index - 1)}
      />
      <Button
        label="Next"
        variant="secondary"
        size="small"
        isDisabled={index === photos.length - 1}
        onPress={() => setIndex(index + 1)}
      />
    </Row>
  );

  return (
    <ScreenFrame
      header={
        <Header
          title={title}
          subtitle={`Photo ${index + 1} of ${photos.length} · Pinch to zoom`}
          onBack={navigation.goBack}
        />
      }
      footer={photos.length > 1 ? pager : null}
    >
      <QueryState query={query} skeleton={<Skeleton height="100%" radius={0} />}>
        {(uri) =>
          uri ? (
            <ZoomableImage key={index} uri={uri} label={`${title} photo`} />
          ) : (
            <EmptyState
              illustration="cloud"
              title="Photo pending"
              message="It is still on the phone that took it, and arrives when that phone has a signal."
            />
          )
        }
      </QueryState>
    </ScreenFrame>
  );
}
