import { useState, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { RADIUS, SIZE, SPACE } from '@/theme/measures';
import { themedStyles, usePalette } from '@/theme/scheme';
import { TYPE } from '@/theme/type';

export interface InputProps extends TextInputProps {
  /** Gives the test id `input-<name>`. */
  name: string;
  label: string;
  invalid?: boolean;
  align?: 'right';
  ref?: Ref<TextInput>;
}

const BORDER = 2;
/** From a field's edge to its text. */
export const INPUT_INSET = BORDER + SPACE.s;

/** Android takes a right-aligned single line for one that scrolls sideways, and keeps drags from the page. */
const RIGHT_ALIGNED = Platform.select<TextInputProps>({
  android: { multiline: true, numberOfLines: 1, submitBehavior: 'blurAndSubmit' },
});

export function Input({ name, label, invalid, align, style, onFocus, onBlur, ...rest }: InputProps) {
  const styles = useStyles();
  const { text } = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      testID={`input-${name}`}
      aria-label={label}
      aria-invalid={invalid}
      autoComplete="off"
      placeholderTextColor={text.secondary}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        align && styles[align],
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
      {...(align && RIGHT_ALIGNED)}
      {...rest}
    />
  );
}

const useStyles = themedStyles(({ text, well, fill, tint }) => ({
  input: {
    ...TYPE.input,
    color: text.primary,
    minHeight: SIZE.touch,
    minWidth: 0,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: BORDER,
    borderColor: 'transparent',
    backgroundColor: well,
    // The border shows the focus, in place of the browser's ring.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  right: { textAlign: 'right' },
  focused: { borderColor: fill.blue },
  invalid: { color: text.red, borderColor: fill.red, backgroundColor: tint.red },
}));
