import { type ReactNode, useState } from "react";
import { ScrollView } from "react-native";

import { Box } from "@/components/base/Box";
import { Chip } from "@/components/buttons/Chip";
import { SearchField } from "@/components/forms/SearchField";
import { Screen } from "@/components/layout/Screen";
import { CENTERED_COLUMN } from "@/components/layout/ScreenBody";
import { BarnResults } from "@/screens/onboarding/join/BarnResults";
import { useBuiltInCategories } from "@/screens/onboarding/useBuiltInCategories";
import type { ScreenProps } from "@/types/routes";

const ALL_CATEGORIES = { id: "", name: "All" };

export function FindBarnScreen({ navigation, route }: ScreenProps<"FindBarn">): ReactNode {
  const { categories, load } = useBuiltInCategories();
  const [query, setQuery] = useState("");
  const [categoryId, setCategoryId] = useState(ALL_CATEGORIES.id);
  const trimmedQuery = query.trim();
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
        key={`${categoryId} ${trimmedQuery}`}
        query={trimmedQuery}
        categoryId={categoryId}
        onOpenBarn={(barn) => navigation.navigate("RequestMembership", { ...route.params, barn })}
        onEnterCode={navigation.goBack}
        onRetry={load.run}
      />
    </Screen>
  );
}
