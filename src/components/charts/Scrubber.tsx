import { useRef } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

interface Props {
  label: string;
  value: { min: number; max: number; now: number; text: string };
  /** With the distance from the left edge. */
  onPoint: (x: number) => void;
  onStep: (direction: 1 | -1) => void;
}

/** A finger that has moved this far sideways is reading the chart, and the page may no longer scroll. */
const SIDEWAYS = 8;
const STEPS: Record<string, 1 | -1> = { increment: 1, ArrowRight: 1, decrement: -1, ArrowLeft: -1 };
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function browserProps({ value: { min, max, now }, onPoint, onStep }: Props) {
  return {
    tabIndex: 0,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': now,
    style: [StyleSheet.absoluteFill, { touchAction: 'pan-y', userSelect: 'none', cursor: 'crosshair' }],
    onMouseMove: ({ nativeEvent }: { nativeEvent: MouseEvent }) => onPoint(nativeEvent.offsetX),
    onKeyDown({ key }: KeyboardEvent) {
      if (STEPS[key]) onStep(STEPS[key]);
    },
  } as unknown as ViewProps;
}

/** Lies over a chart and follows a finger, a mouse, the arrow keys or a screen reader along it. */
export function Scrubber(props: Props) {
  const { label, value, onPoint, onStep } = props;
  const drag = useRef({ from: 0, sideways: false });
  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={value.text}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => onStep(STEPS[nativeEvent.actionName] ?? 1)}
      testID="chart-scrubber"
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent: { locationX } }) => {
        drag.current = { from: locationX, sideways: false };
        onPoint(locationX);
      }}
      onResponderMove={({ nativeEvent: { locationX } }) => {
        if (Math.abs(locationX - drag.current.from) > SIDEWAYS) drag.current.sideways = true;
        onPoint(locationX);
      }}
      onResponderTerminationRequest={() => !drag.current.sideways}
      {...(Platform.OS === 'web' && browserProps(props))}
    />
  );
}
