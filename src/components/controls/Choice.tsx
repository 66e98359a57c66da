import { useRef } from 'react';
import { ScrollView, View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACE } from '@/theme/measures';
import { themedStyles } from '@/theme/scheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value extends string> {
  /** Gives the test ids `choice-<name>-<value>`. */
  name: string;
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Segments share one track; chips wrap onto further lines; a strip scrolls sideways. */
  look?: 'segments' | 'chips' | 'strip';
  style?: StyleProp<ViewStyle>;
}

/** One of a few options. */
export function Choice<Value extends string>(props: ChoiceProps<Value>) {
  const { name, label, options, value, onChange, look = 'segments', style } = props;
  const styles = useStyles();
  const segments = look === 'segments';
  const strip = useRef<ScrollView>(null);
  const bringIntoSight = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    strip.current?.scrollTo({ x: layout.x - layout.width, animated: false });

  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, styles[look], style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            testID={`choice-${name}-${option.value}`}
            onPress={() => onChange(option.value)}
            onLayout={look === 'strip' && chosen ? bringIntoSight : undefined}
            style={segments && styles.segment}>
            <View
              style={
                segments
                  ? [styles.thumb, chosen && styles.chosenThumb]
                  : [styles.chip, chosen && styles.chosenChip]
              }>
              <Text
                variant={chosen ? 'detailStrong' : 'detail'}
                tone={chosen && !segments ? 'onButton' : 'primary'}
                align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );

  return look === 'strip' ? (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled">
      {group}
    </ScrollView>
  ) : (
    group
  );
}

const useStyles = themedStyles(({ well, thumb, button }) => ({
  group: { flexDirection: 'row' },
  segments: { flexWrap: 'wrap', backgroundColor: well, borderRadius: RADIUS.control },
  chips: { flexWrap: 'wrap', columnGap: SPACE.s },
  strip: { columnGap: SPACE.s },
  segment: { flexGrow: 1, maxWidth: '100%', padding: SPACE.hair },
  thumb: { flexGrow: 1, justifyContent: 'center', borderRadius: RADIUS.inner, padding: SPACE.xs },
  chosenThumb: { backgroundColor: thumb },
  chip: {
    borderRadius: RADIUS.pill,
    backgroundColor: well,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
  },
  chosenChip: { backgroundColor: button.blue },
}));
