import type { ReactNode } from "react";
import { TextInput } from "react-native";

import { Box } from "@/components/base/Box";
import { Icon } from "@/components/base/Icon";
import { IconButton } from "@/components/buttons/IconButton";
import { inputStyles } from "@/components/forms/TextField";
import { useColors } from "@/hooks/layout/useColors";

const MAX_QUERY_LENGTH = 60;

interface SearchFieldProps {
  placeholder: string;
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({ placeholder, query, onChangeQuery }: SearchFieldProps): ReactNode {
  const colors = useColors();
  return (
    <Box
      flexDirection="row"
      alignItems="center"
      paddingLeft="m"
      borderWidth={1.5}
      borderRadius="card"
      borderColor="border"
      backgroundColor="card"
    >
      <Icon name="search" color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        value={query}
        onChangeText={onChangeQuery}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
        style={[inputStyles.input, { flex: 1, minWidth: 0, color: colors.text }]}
      />
      {query !== "" && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="secondaryText"
          onPress={() => onChangeQuery("")}
        />
      )}
    </Box>
  );
}
