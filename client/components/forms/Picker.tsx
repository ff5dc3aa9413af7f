import { type ReactNode, useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import DropDownPicker from "react-native-dropdown-picker";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Box } from "@/components/base/Box";
import { Divider } from "@/components/base/Divider";
import { Text } from "@/components/base/Text";
import { type Choice, ChoiceRow } from "@/components/forms/ChoiceRow";
import { inputStyles } from "@/components/forms/TextField";
import { Header, HeaderButton } from "@/components/layout/Header";
import { Overlay } from "@/components/layout/Overlay";
import { useColors } from "@/hooks/layout/useColors";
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

/** Opens a full-screen list of options from its trigger. */
export function Picker<Value>({
  renderTrigger,
  ...listProps
}: PickerWithTriggerProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = listProps.options.find((option) => option.value === listProps.value);
  return (
    <>
      {renderTrigger(() => setIsOpen(true), selectedOption)}
      {isOpen && <PickerList {...listProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface PickerHeadingProps {
  title: string;
  subtitle: string;
}

interface PickerListProps<Value> extends PickerProps<Value> {
  /** Stays above the options, also when a search field replaces `title`. */
  heading?: PickerHeadingProps;
  onClose: () => void;
}

/** The app's only use of react-native-dropdown-picker. It is open for as long as it is mounted. */
export function PickerList<Value>({
  title,
  heading,
  options,
  value,
  onChange,
  onClose,
  renderAddButton,
}: PickerListProps<Value>): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState("");

  function selectValue(newValue: Value): void {
    onClose();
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
        isSelected={option.value === value}
        onPress={() => selectValue(option.value)}
      />
    );
  }

  return (
    <Overlay onClose={onClose}>
      <Header>
        {options.length >= MIN_SEARCHABLE_OPTION_COUNT ? (
          <TextInput
            aria-label="Search by name"
            placeholder={`${title}: search by name`}
            placeholderTextColor={colors.secondaryText}
            onChangeText={setQuery}
            autoCorrect={false}
            enterKeyHint="search"
            style={[
              inputStyles.input,
              styles.searchInput,
              { color: colors.text, backgroundColor: colors.card },
            ]}
          />
        ) : (
          <Text variant="title" color="onBrand" flex={1}>
            {title}
          </Text>
        )}
        <HeaderButton icon="close" label="Close" onPress={onClose} />
      </Header>
      <DropDownPicker
        open
        setOpen={() => onClose()}
        // The "MODAL" mode would bypass `Overlay`.
        listMode="FLATLIST"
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
        props={{ style: styles.builtInTrigger }}
        containerStyle={styles.container}
        dropDownContainerStyle={[styles.list, { backgroundColor: colors.card }]}
        flatListProps={{
          contentContainerStyle: { paddingBottom: insets.bottom },
          keyboardShouldPersistTaps: "handled",
          keyboardDismissMode: "on-drag",
          ListHeaderComponent: heading && <PickerHeading {...heading} />,
          stickyHeaderIndices: heading && [0],
        }}
      />
    </Overlay>
  );
}

function PickerHeading({ title, subtitle }: PickerHeadingProps): ReactNode {
  return (
    <Box paddingHorizontal="l" paddingVertical="m" backgroundColor="primaryTint">
      <Text role="heading" variant="section" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="secondary">{subtitle}</Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  builtInTrigger: { display: "none" },
  container: { flex: 1 },
  list: { top: 0, height: "100%", maxHeight: "100%", borderWidth: 0, borderRadius: 0 },
  searchInput: { position: "relative", flex: 1, minWidth: 0, borderWidth: 0, borderRadius: 12 },
});
