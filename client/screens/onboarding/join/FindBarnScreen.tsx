import { type ReactNode, useState } from "react";
import { ScrollView } from "react-native";
import { useDebounce } from "use-debounce";

import { Box } from "@/components/base/Box";
import { Chip } from "@/components/buttons/Chip";
import { SearchField } from "@/components/forms/SearchField";
import { Screen } from "@/components/layout/Screen";
import { CENTERED_COLUMN } from "@/components/layout/ScreenBody";
import { BarnResults } from "@/screens/onboarding/join/BarnResults";
import { useBuiltInCategories } from "@/screens/onboarding/useBuiltInCategories";
import type { ScreenProps } from "@/types/routes";

const SEARCH_DEBOUNCE_MS = 250;
const ALL_CATEGORIES = { id: "", name: "All" };

export function FindBarnScreen({ navigation, route }: ScreenProps<"FindBarn">): ReactNode {
  const { data: categories = [], refetch: refetchCategories } = useBuiltInCategories();
  const [query, setQuery] = useState("");
  const [categoryId, setCategoryId] = useState(ALL_CATEGORIES.id);
  const [debouncedQuery] = useDebounce(query.trim(), SEARCH_DEBOUNCE_MS);
  return (
    <Screen title="Find a barn" subtitle="Barns that take requests" hasOwnScrolling>
      <Box {...CENTERED_COLUMN} paddingTop="l" gap="s">
        <Box paddingHorizontal="l">
          <SearchField
            placeholder="Name, location or category"
            query={query}
            onChangeQuery={setQuery}
          />
        </Box>
        {categories.length > 0 && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
          >
            <Box
              role="radiogroup"
              aria-label="Category"
              flexDirection="row"
              gap="s"
              paddingHorizontal="l"
            >
              {[ALL_CATEGORIES, ...categories].map(({ id, name }) => (
                <Chip
                  key={id}
                  role="radio"
                  label={name}
                  isSelected={id === categoryId}
                  onPress={() => setCategoryId(id)}
                />
              ))}
            </Box>
          </ScrollView>
        )}
      </Box>
      <BarnResults
        query={debouncedQuery}
        categoryId={categoryId}
        onOpenBarn={(barn) => navigation.navigate("RequestMembership", { ...route.params, barn })}
        onEnterCode={navigation.goBack}
        onRetry={refetchCategories}
      />
    </Screen>
  );
}
