import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { AppText } from '../../components/AppText';
import { colors, radii, spacing } from '../../constants/theme';

interface FormFieldProps {
  label: string;
  placeholder: string;
  inputMode: 'text' | 'decimal';
  defaultValue: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

/** The sheet's own input lets it move above the keyboard. */
function renderSheetInput(props: ComponentProps<typeof BottomSheetTextInput>): ReactNode {
  return <BottomSheetTextInput {...props} />;
}

export function FormField({
  label,
  error,
  defaultValue,
  onChangeText,
  ...inputProps
}: FormFieldProps): ReactNode {
  // The text is local, because a Portal delivers props one render late, which would move the cursor.
  const [text, setText] = useState(defaultValue);

  function handleChangeText(newText: string): void {
    setText(newText);
    onChangeText(newText);
  }

  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <TextInput
        {...inputProps}
        value={text}
        onChangeText={handleChangeText}
        mode="outlined"
        aria-label={label}
        error={error !== undefined}
        autoCorrect={false}
        placeholderTextColor={colors.textMuted}
        render={renderSheetInput}
        outlineStyle={styles.outline}
      />
      <AppText variant="detail" color="error" accessibilityLiveRegion="polite" style={styles.error}>
        {error}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.tiny },
  outline: { borderRadius: radii.control, backgroundColor: colors.control },
  // The reserved line keeps the buttons still when an error appears under a finger.
  error: { minHeight: 26 },
});
