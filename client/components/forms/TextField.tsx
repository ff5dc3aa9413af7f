import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { FieldError } from "@/components/forms/FieldError";
import { FONTS, SIZES } from "@/constants/theme";
import { useColors } from "@/hooks/layout/useColors";

export interface TextFieldProps extends Omit<TextInputProps, "style" | "onFocus" | "onBlur"> {
  label: string;
  errorMessage?: string;
  hint?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, errorMessage, hint, ...inputProps }: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? "primary" : "border";
  return (
    <Box gap="xs">
      <Text variant="label">{label}</Text>
      <Box
        borderWidth={1.5}
        borderRadius="card"
        borderColor={errorMessage ? "danger" : validBorderColor}
        backgroundColor="card"
      >
        <TextInput
          {...inputProps}
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            inputStyles.input,
            inputProps.multiline && inputStyles.multiline,
            { color: colors.text },
          ]}
        />
      </Box>
      {hint && !errorMessage ? <Text variant="secondary">{hint}</Text> : null}
      <FieldError message={errorMessage} />
    </Box>
  );
}

export const inputStyles = StyleSheet.create({
  input: {
    minHeight: SIZES.field,
    paddingHorizontal: 14,
    fontFamily: FONTS.medium,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * SIZES.field, paddingVertical: 12, textAlignVertical: "top" },
});
