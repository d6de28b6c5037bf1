import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';

import { toCoordinate, toPosition } from './coordinates';

/** A marker that is draggable, after a long press, if it has `onDragEnd`. */
export default function MapMarker({ lat, lon, image, label, zIndex, onPress, onDragEnd }) {
  // Android has no `icon` prop. On iOS, `image` is a view snapshot, which does not follow changes.
  const imageProps = Platform.OS === 'ios' ? { icon: image.source } : { image: image.source };

  return (
    <Marker
      {...imageProps}
      accessibilityLabel={label}
      anchor={image.anchor}
      coordinate={toCoordinate({ lat, lon })}
      draggable={Boolean(onDragEnd)}
      tappable={Boolean(onPress || onDragEnd)}
      tracksViewChanges={false}
      zIndex={zIndex}
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent }) => onDragEnd(toPosition(nativeEvent.coordinate))}
    />
  );
}
