import { useState } from 'react';
import { Image, Platform } from 'react-native';
import { Marker } from 'react-native-maps';

import { toCoordinate, toPosition } from './coordinates';

// On iOS the library loads `image` and `icon` through React Native's legacy bridge, which no longer
// exists. The image is therefore a child view, which Google's SDK snapshots until it has loaded.
function IosMarker({ image: { source, width, height }, ...markerProps }) {
  const [isImageLoaded, setIsImageLoaded] = useState(false);
  return (
    <Marker {...markerProps} tracksViewChanges={!isImageLoaded}>
      <Image
        source={source}
        style={{ width, height }}
        // The delay leaves the SDK a frame in which to take its snapshot.
        onLoad={() => requestAnimationFrame(() => setIsImageLoaded(true))}
      />
    </Marker>
  );
}

/** A marker that is draggable, after a long press, if it has `onDragEnd`. */
export default function MapMarker({ lat, lon, image, label, zIndex, onPress, onDragEnd }) {
  const markerProps = {
    accessibilityLabel: label,
    anchor: image.anchor,
    coordinate: toCoordinate({ lat, lon }),
    draggable: Boolean(onDragEnd),
    tappable: Boolean(onPress || onDragEnd),
    zIndex,
    onPress: () => onPress?.(),
    onDragEnd: ({ nativeEvent }) => onDragEnd(toPosition(nativeEvent.coordinate)),
  };

  if (Platform.OS === 'android') {
    return <Marker {...markerProps} image={image.source} tracksViewChanges={false} />;
  }
  // A new image needs a new snapshot, and a new zIndex re-inserts the marker, which can blank it.
  return <IosMarker key={`${image.name}:${zIndex}`} image={image} {...markerProps} />;
}
