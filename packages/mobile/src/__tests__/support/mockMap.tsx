// The map primitives as views that keep their props. They reproduce these defects
// of react-native-maps:
// - iOS: a reordered polygon loses its coordinates.
// - Android: a hidden screen detaches its map, which drops camera commands until
//   the next onMapReady and then restores each shape with its first props.

import { useIsFocused } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';

/** The mounted shapes of one map, by `nativeID`. */
const ShapesContext = createContext(new Map());

function Shape(props) {
  const shapes = useContext(ShapesContext);
  const nativeID = useId();
  const [firstProps] = useState(props);
  const [propsAtRestore, setPropsAtRestore] = useState(props);
  const [isReordered, setIsReordered] = useState(false);

  useEffect(() => {
    shapes.set(nativeID, {
      isPolygon: 'coordinates' in props,
      restoreFirstProps: () => setPropsAtRestore(props),
      markReordered: () => setIsReordered(true),
    });
    return () => void shapes.delete(nativeID);
  });

  // React sends a prop to the native view again only when its value changes.
  const staleProps = Object.entries(firstProps).filter(
    ([name, value]) =>
      typeof value !== 'function' &&
      JSON.stringify(props[name]) === JSON.stringify(propsAtRestore[name])
  );
  return (
    <View
      nativeID={nativeID}
      {...props}
      {...Object.fromEntries(staleProps)}
      {...(isReordered && { coordinates: [] })}
    />
  );
}

function listPolygonIds(shapes) {
  if (![...shapes.values()].some(shape => shape.isPolygon)) return [];
  return screen.UNSAFE_root.findAll(
    node => node.type === 'View' && shapes.get(node.props.nativeID)?.isPolygon
  ).map(node => node.props.nativeID);
}

export function createMockMap() {
  const animateToRegion = jest.fn();

  function MapView({ ref, onMapReady, ...props }) {
    const [shapes] = useState(() => new Map());
    const isFocused = useIsFocused();
    const isDetachedRef = useRef(false);
    const polygonIdsRef = useRef([]);

    useImperativeHandle(ref, () => ({
      animateToRegion(...commandArguments) {
        if (!isDetachedRef.current) animateToRegion(...commandArguments);
      },
    }));

    useEffect(() => {
      if (!isFocused) isDetachedRef.current = true;
    }, [isFocused]);

    useEffect(() => {
      const previousIds = polygonIdsRef.current.filter(id => shapes.has(id));
      polygonIdsRef.current = listPolygonIds(shapes);
      polygonIdsRef.current
        .filter(id => previousIds.includes(id))
        .filter((id, index) => id !== previousIds[index])
        .forEach(id => shapes.get(id).markReordered());
    });

    function handleReady() {
      if (isDetachedRef.current)
        shapes.forEach(shape => shape.restoreFirstProps());
      isDetachedRef.current = false;
      onMapReady?.();
    }

    return (
      <ShapesContext value={shapes}>
        <View testID="map-view" {...props} onMapReady={handleReady} />
      </ShapesContext>
    );
  }

  return {
    MapView,
    Marker: props => <View testID="marker" {...props} />,
    Circle: props => <Shape testID="circle" {...props} />,
    Polygon: props => <Shape testID="polygon" {...props} />,
    animateToRegion,
  };
}
