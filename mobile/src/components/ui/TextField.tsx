import {
  use,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { useLocale } from '../../lib/i18n';
import { mostGrowthOf, scalable } from '../../styles/type';
import { IconButton } from './Button';
import { FieldFrame, type FieldLabels } from './FieldFrame';
import { SheetParts } from './sheetParts';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keypad and the autofill that suit each kind of text. */
const keypads = {
  text: {},
  // iOS lifts a field above the keyboard only if the field does not scroll. This one grows.
  multiline: { multiline: true, scrollEnabled: false },
  /** Starts as one line, and grows only so far, since it is pinned. */
  message: { multiline: true },
  name: { autoComplete: 'name', autoCapitalize: 'words' },
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  password: { ...verbatim, autoComplete: 'current-password' },
  newPassword: { ...verbatim, autoComplete: 'new-password' },
  search: { ...verbatim, inputMode: 'search', enterKeyHint: 'search' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  whole: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldLabels, Omit<TextInputProps, 'onChange' | 'style'> {
  value: string;
  onChange: (value: string) => void;
  kind?: keyof typeof keypads;
  hideLabel?: boolean;
  /** Inside the box, before the text. */
  leading?: ReactNode;
  /** The field that the return key moves on to. */
  next?: RefObject<Pick<TextInput, 'focus'> | null>;
  ref?: Ref<Pick<TextInput, 'focus' | 'blur'>>;
}

export function TextField({
  label,
  optional,
  hint,
  error,
  hideLabel,
  kind = 'text',
  leading,
  onChange,
  onFocus,
  onBlur,
  next,
  ref,
  ...props
}: TextFieldProps): ReactNode {
  const { t } = useLocale();
  const { theme } = useUnistyles();
  const Input = use(SheetParts).Input ?? TextInput;
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({
    focus: () => input.current?.focus(),
    blur: () => input.current?.blur(),
  }));
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const isSecret = kind === 'password' || kind === 'newPassword';

  return (
    <FieldFrame {...{ label, optional, hint, error, hideLabel, input }}>
      <View
        style={styles.box(
          error ? 'danger' : focused ? 'tint' : 'border',
          focused,
          kind === 'search',
        )}
      >
        {leading}
        <Input
          ref={input}
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={theme.colors.muted}
          maxFontSizeMultiplier={mostGrowthOf(theme.fontSize.body)}
          secureTextEntry={isSecret && !revealed}
          {...keypads[kind]}
          {...(next && {
            enterKeyHint: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: () => next.current?.focus(),
          })}
          {...props}
          style={[
            styles.input(kind === 'multiline', theme.colors.text),
            kind === 'message' && styles.growing,
          ]}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {isSecret && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'app.hidePassword' : 'app.showPassword')}
            color="muted"
            style={styles.reveal}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  box: (edge: 'danger' | 'tint' | 'border', focused: boolean, round: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    paddingHorizontal: theme.space.md,
    borderWidth: 1,
    borderColor: theme.colors[edge],
    borderRadius: round ? theme.radius.control : theme.radius.box,
    outlineStyle: 'solid',
    outlineWidth: focused ? 1 : 0,
    outlineColor: theme.colors[edge],
  }),
  // The colour is passed in because Unistyles cannot restyle a sheet's input by itself.
  input: (multiline: boolean, color: string) => ({
    flex: 1,
    minWidth: 0,
    minHeight: multiline ? 2 * theme.size.control : theme.size.control,
    paddingVertical: theme.space.md,
    paddingHorizontal: 0,
    textAlignVertical: multiline ? 'top' : 'center',
    color,
    fontFamily: theme.fonts.regular,
    fontSize: theme.fontSize.body,
    _web: {
      outlineStyle: 'none',
      fontSize: scalable(theme.fontSize.body),
      fieldSizing: multiline ? 'content' : undefined,
    },
  }),
  growing: { maxHeight: 3 * theme.size.control, _web: { fieldSizing: 'content' } },
  reveal: { marginRight: -theme.space.sm },
}));
