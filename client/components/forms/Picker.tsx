import { type ReactNode, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import DropDownPicker from "react-native-dropdown-picker";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Box } from "@/components/base/Box";
import { Divider } from "@/components/base/Divider";
import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { type Choice, ChoiceRow } from "@/components/forms/ChoiceRow";
import { inputStyles } from "@/components/forms/TextField";
import { BRAND_GRADIENT, LIGHT_THEME, SIZES } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { containsEveryWord } from "@/lib/core/text";

const MIN_SEARCHABLE_OPTION_COUNT = 10;

export interface PickerOption<Value> extends Choice {
  value: Value;
}

export interface PickerProps<Value> {
  title: string;
  options: PickerOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Renders a way to create what a search did not find. */
  renderAddButton?: (query: string, selectValue: (value: Value) => void) => ReactNode;
}

interface PickerWithTriggerProps<Value> extends PickerProps<Value> {
  renderTrigger: (
    openPicker: () => void,
    selectedOption: PickerOption<Value> | undefined,
  ) => ReactNode;
}

/** The app's only use of react-native-dropdown-picker: its full-screen list behind our own trigger. */
export function Picker<Value>({
  title,
  options,
  value,
  onChange,
  renderTrigger,
  renderAddButton,
}: PickerWithTriggerProps<Value>): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState("");
  const selectedOption = options.find((option) => option.value === value);

  function openPicker(): void {
    setQuery("");
    setIsOpen(true);
  }

  function selectValue(newValue: Value): void {
    setIsOpen(false);
    onChange(newValue);
  }

  function renderNoMatches(): React.JSX.Element {
    return (
      <Box padding="xl" gap="m">
        <Text color="secondaryText" textAlign="center">
          Nothing matches.
        </Text>
        {renderAddButton?.(query, selectValue)}
      </Box>
    );
  }

  function renderOption(index: number): ReactNode {
    const option = options[index];
    if (!option) return null;
    return (
      <ChoiceRow
        {...option}
        role="radio"
        isSelected={option === selectedOption}
        onPress={() => selectValue(option.value)}
      />
    );
  }

  return (
    <>
      {renderTrigger(openPicker, selectedOption)}
      {isOpen && (
        <DropDownPicker
          open
          setOpen={setIsOpen}
          listMode="MODAL"
          dropDownDirection="BOTTOM"
          // The library takes only strings and numbers, so it gets indexes, and each row selects itself.
          items={options
            .map(({ label }, index) => ({ label, value: index }))
            .filter(({ label }) => containsEveryWord(label, query))}
          value={null}
          setValue={() => undefined}
          renderListItem={(item) => (
            <Box>
              {renderOption(item.value)}
              <Divider />
            </Box>
          )}
          ListEmptyComponent={renderNoMatches}
          CloseIconComponent={CloseIcon}
          containerStyle={styles.builtInTrigger}
          props={{ "aria-hidden": true }}
          modalTitle={title}
          modalAnimationType="slide"
          modalTitleStyle={[LIGHT_THEME.textVariants.title, { color: colors.onBrand }]}
          // The library's safe area view has an effect only on iOS.
          modalContentContainerStyle={[
            styles.modal,
            Platform.OS === "android" && { paddingTop: insets.top, paddingBottom: insets.bottom },
          ]}
          flatListProps={{
            // The list extends into the bottom inset.
            style: { backgroundColor: colors.card, marginBottom: -insets.bottom },
            contentContainerStyle: { paddingBottom: insets.bottom },
            keyboardShouldPersistTaps: "handled",
            keyboardDismissMode: "on-drag",
          }}
          searchable={options.length >= MIN_SEARCHABLE_OPTION_COUNT}
          disableLocalSearch
          onChangeSearchText={setQuery}
          searchTextInputProps={{
            "aria-label": "Search by name",
            autoCorrect: false,
            enterKeyHint: "search",
          }}
          searchPlaceholder={`${title}: search by name`}
          searchPlaceholderTextColor={colors.secondaryText}
          searchContainerStyle={styles.header}
          searchTextInputStyle={[
            inputStyles.input,
            styles.searchInput,
            { color: colors.text, backgroundColor: colors.card },
          ]}
        />
      )}
    </>
  );
}

function CloseIcon(): React.JSX.Element {
  return (
    <Box
      accessible
      role="button"
      aria-label="Close"
      width={SIZES.touchTarget}
      height={SIZES.touchTarget}
      alignItems="center"
      justifyContent="center"
      borderRadius="cell"
      backgroundColor="brandSurface"
    >
      <Icon name="close" color="onBrand" size={22} />
    </Box>
  );
}

const styles = StyleSheet.create({
  builtInTrigger: { position: "absolute", width: 0, height: 0, overflow: "hidden" },
  modal: { flex: 1, backgroundColor: BRAND_GRADIENT[1] },
  header: { padding: 16, borderBottomWidth: 0 },
  searchInput: { minWidth: 0, borderWidth: 0, borderRadius: 12 },
});
