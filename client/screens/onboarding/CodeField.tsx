import { type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, type TextInputProps } from "react-native";
import { OtpInput, type OtpInputRef } from "react-native-otp-entry";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { FieldError } from "@/components/forms/FieldError";
import { FONTS } from "@/constants/theme";
import { useColors } from "@/hooks/layout/useColors";
import { CODE_LENGTH, extractJoinCode, extractSignInCode } from "@/screens/onboarding/codes";

const CODE_KINDS = {
  signIn: {
    extractCode: extractSignInCode,
    inputProps: { inputMode: "numeric", autoComplete: "one-time-code" },
  },
  join: {
    extractCode: extractJoinCode,
    inputProps: {
      inputMode: "text",
      autoComplete: "off",
      textContentType: "none",
      autoCapitalize: "characters",
      autoCorrect: false,
    },
  },
} satisfies Record<string, { extractCode: (text: string) => string; inputProps: TextInputProps }>;

interface CodeFieldProps {
  kind: keyof typeof CODE_KINDS;
  label: string;
  hint: string;
  errorMessage: string | undefined;
  /** The last reported code, or "" to clear the field. */
  code: string;
  onChangeCode: (code: string) => void;
}

export function CodeField({
  kind,
  label,
  hint,
  errorMessage,
  code,
  onChangeCode,
}: CodeFieldProps): ReactNode {
  const colors = useColors();
  const inputRef = useRef<OtpInputRef>(null);
  const { extractCode, inputProps } = CODE_KINDS[kind];

  useEffect(() => {
    if (code === "") inputRef.current?.clear();
  }, [code]);

  return (
    <Box gap="xs">
      <Text variant="label">{label}</Text>
      <OtpInput
        ref={inputRef}
        numberOfDigits={CODE_LENGTH}
        onTextChange={onChangeCode}
        focusColor={errorMessage ? colors.danger : colors.primary}
        textProps={{ "aria-hidden": true, maxFontSizeMultiplier: 1.4 }}
        textInputProps={{
          ...inputProps,
          "aria-label": label,
          // The library would truncate or reject a paste that contains separators.
          maxLength: undefined,
          onChangeText: (text) => inputRef.current?.setValue(extractCode(text)),
        }}
        theme={{
          containerStyle: styles.cells,
          pinCodeContainerStyle: {
            ...styles.cell,
            borderColor: errorMessage ? colors.danger : colors.border,
            backgroundColor: colors.card,
          },
          pinCodeTextStyle: { ...styles.character, color: colors.text },
        }}
      />
      {errorMessage ? (
        <FieldError message={errorMessage} />
      ) : (
        <Text variant="secondary">{hint}</Text>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  cells: { gap: 8 },
  cell: { flex: 1, borderWidth: 1.5 },
  character: { fontFamily: FONTS.extraBold, fontSize: 24, textTransform: "uppercase" },
});
