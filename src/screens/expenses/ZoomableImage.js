import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {IconButton, Row, ScreenFooter} from '../../components';

const MAX_SCALE = 6;
const ZOOM_STEP = 2;
const DOUBLE_TAP_SCALE = 2.5;

/** Pinch, drag and double tap, with buttons for those who cannot use the gestures. */
export function ZoomableImage({source, label}) {
  const {t} = useTranslation('expenses');
  const viewport = useSharedValue({width: 0, height: 0});
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Returns `offset` limited so that the scaled image still covers `length`. */
  function limitOffset(offset, length, nextScale) {
    'worklet';
    const limit = (length * (nextScale - 1)) / 2;
    return clamp(offset, -limit, limit);
  }

  /** Scales by `factor` around `focus`, a point of the viewport that defaults to its center. */
  function zoomBy(factor, {focus, isAnimated}) {
    'worklet';
    const {width, height} = viewport.get();
    const nextScale = clamp(scale.get() * factor, 1, MAX_SCALE);
    const ratio = nextScale / scale.get();
    const focusX = focus ? focus.x - width / 2 : 0;
    const focusY = focus ? focus.y - height / 2 : 0;
    const x = focusX + (offsetX.get() - focusX) * ratio;
    const y = focusY + (offsetY.get() - focusY) * ratio;
    const toTarget = value => (isAnimated ? withTiming(value) : value);
    scale.set(toTarget(nextScale));
    offsetX.set(toTarget(limitOffset(x, width, nextScale)));
    offsetY.set(toTarget(limitOffset(y, height, nextScale)));
  }

  const pinch = Gesture.Pinch().onChange(({scaleChange, focalX, focalY}) => {
    zoomBy(scaleChange, {focus: {x: focalX, y: focalY}, isAnimated: false});
  });
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({changeX, changeY}) => {
      const {width, height} = viewport.get();
      offsetX.set(limitOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(limitOffset(offsetY.get() + changeY, height, scale.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({x, y}) => {
      const factor = scale.get() > 1 ? 0 : DOUBLE_TAP_SCALE;
      zoomBy(factor, {focus: {x, y}, isAnimated: true});
    });

  const zoomStyle = useAnimatedStyle(
    () => ({
      transform: [
        {translateX: offsetX.get()},
        {translateY: offsetY.get()},
        {scale: scale.get()},
      ],
    }),
    [offsetX, offsetY, scale],
  );

  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
        <View
          collapsable={false}
          style={styles.viewport}
          onLayout={({nativeEvent}) => viewport.set(nativeEvent.layout)}>
          <Animated.View testID="zoom-layer" style={[styles.fill, zoomStyle]}>
            <Image
              accessible
              aria-label={label}
              source={source}
              resizeMode="contain"
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <ScreenFooter>
        <Row gap="xxl" justify="center">
          <IconButton
            icon="zoom-out"
            label={t('receipt.zoomOut')}
            onPress={() => zoomBy(1 / ZOOM_STEP, {isAnimated: true})}
          />
          <IconButton
            icon="zoom-in"
            label={t('receipt.zoomIn')}
            onPress={() => zoomBy(ZOOM_STEP, {isAnimated: true})}
          />
        </Row>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden'},
  fill: {width: '100%', height: '100%'},
});
