import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

/** Reports a move at once, as a map does when its animation ends. */
function MapView({ ref, accessibilityLabel, isInteractive = true, children, ...props }) {
  useImperativeHandle(ref, () => ({
    moveTo(region) {
      moveMap(region);
      props.onRegionChange(region, { isGesture: false });
    },
  }));
  return (
    <View aria-label={accessibilityLabel} aria-hidden={!isInteractive} {...props}>
      {children}
    </View>
  );
}

/** Records each region that the app moves a map to. */
export const moveMap = jest.fn();

/** A mock function, so that tests can count its renders. */
const MapMarker = jest.fn(({ label, ...props }) => (
  <Pressable role="button" aria-label={label} {...props} />
));

function createPicker(name) {
  return function Picker({ isVisible, ...props }) {
    return isVisible && <View aria-label={name} {...props} />;
  };
}

/** The services that are native views. Each keeps its props, for `toHaveProp` and `fireEvent`. */
export const fakeViews = {
  MapView,
  MapMarker,
  DatePicker: createPicker('Date picker'),
  OptionPicker: createPicker('Option picker'),
};
