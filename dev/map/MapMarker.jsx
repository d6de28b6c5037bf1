import { use, useEffect, useState } from 'react';
import { Image } from 'react-native';

import { getPositionAt, locateOnScreen } from './frame';
import { MapContext } from './MapContext';

// Expo's web export writes a marker as `name.hash@3x.png`, but refers to it without the density.
const getImageUri = ({ uri }) => uri.replace(/(\.[0-9a-f]{32})\.png$/, '$1@3x.png');

export default function MapMarker({ lat, lon, image, label, zIndex, onPress, onDragEnd }) {
  const { frame, setMarkers } = use(MapContext);
  const [drag, setDrag] = useState(null);
  const origin = locateOnScreen(frame, { lat, lon });
  const point = { x: origin.x + (drag?.deltaX ?? 0), y: origin.y + (drag?.deltaY ?? 0) };
  const { source, width, height, anchor } = image;
  const Element = label ? 'button' : 'div';

  // The map keeps its labels clear of the markers in this list.
  useEffect(() => {
    const marker = { lat, lon, image };
    setMarkers((markers) => [...markers, marker]);
    return () => setMarkers((markers) => markers.filter((other) => other !== marker));
  }, [lat, lon, image, setMarkers]);

  const dragProps = onDragEnd && {
    'data-draggable': true,
    onPointerDown({ currentTarget, pointerId, clientX, clientY }) {
      currentTarget.setPointerCapture(pointerId);
      setDrag({ startX: clientX, startY: clientY });
    },
    onPointerMove({ clientX, clientY }) {
      if (drag) setDrag({ ...drag, deltaX: clientX - drag.startX, deltaY: clientY - drag.startY });
    },
    onPointerUp() {
      if (drag?.deltaX || drag?.deltaY) onDragEnd(getPositionAt(frame, point));
    },
    onLostPointerCapture: () => setDrag(null),
  };

  return (
    <Element
      aria-label={label}
      onClick={() => onPress?.()}
      {...dragProps}
      style={{
        ...MARKER_CSS,
        left: point.x - width * anchor.x,
        top: point.y - height * anchor.y,
        zIndex,
        pointerEvents: onPress || onDragEnd ? 'auto' : 'none',
      }}
    >
      <Image
        source={{ uri: getImageUri(source) }}
        style={{ width, height, pointerEvents: 'none' }}
      />
    </Element>
  );
}

const MARKER_CSS = {
  position: 'absolute',
  padding: 0,
  border: 0,
  background: 'none',
  cursor: 'pointer',
  touchAction: 'none',
};
