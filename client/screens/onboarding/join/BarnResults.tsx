import { type ReactNode, useEffect, useEffectEvent, useState } from "react";

import { Box } from "@/components/base/Box";
import { RainyPaddockScene } from "@/components/illustrations/RainyPaddockScene";
import { SignpostScene } from "@/components/illustrations/SignpostScene";
import { ScreenBody } from "@/components/layout/ScreenBody";
import { ScreenList } from "@/components/layout/ScreenList";
import { SkeletonList } from "@/components/lists/SkeletonList";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { useAction } from "@/hooks/useAction";
import { useRuntime } from "@/hooks/useRuntime";
import { BarnResultCard } from "@/screens/onboarding/join/BarnResultCard";
import { searchBarns } from "@/services/api/sign-up";
import type { BarnCard, BarnPage } from "@/types/api.generated";

const SEARCH_DEBOUNCE_MS = 250;

interface BarnResultsProps {
  query: string;
  categoryId: string;
  onOpenBarn: (barn: BarnCard) => void;
  onEnterCode: () => void;
  onRetry: () => void;
}

/** The pages of one search. Give each search its own `key`, which discards stale responses. */
export function BarnResults({
  query,
  categoryId,
  onOpenBarn,
  onEnterCode,
  onRetry,
}: BarnResultsProps): ReactNode {
  const { accounts } = useRuntime();
  const [pages, setPages] = useState<BarnPage[]>([]);
  const barns = pages.flatMap(({ items }) => items);
  // Undefined before the first page, and null after the last.
  const cursor = pages.at(-1)?.nextCursor;

  const loadPage = useAction(async () => {
    const page = await searchBarns(accounts.publicApi, {
      q: query,
      category: categoryId,
      cursor: cursor ?? undefined,
    });
    setPages([...pages, page]);
  });
  const loadFirstPage = useEffectEvent(loadPage.run);
  useEffect(() => {
    const timeoutId = setTimeout(() => loadFirstPage(), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  function retrySearch(): void {
    loadPage.run();
    onRetry();
  }

  function renderEmptyState(): ReactNode {
    if (loadPage.errorMessage) {
      return (
        <IllustratedMessage
          title="The barn list didn’t load"
          message={loadPage.errorMessage}
          illustration={<RainyPaddockScene />}
          action={{ label: "Retry", onPress: retrySearch }}
        />
      );
    }
    if (pages.length === 0) return <SkeletonList />;
    return (
      <IllustratedMessage
        title="No listed barns match"
        message="A barn in its free month isn’t listed yet. Ask yours for its join code."
        illustration={<SignpostScene />}
        action={{ label: "Enter a join code", onPress: onEnterCode }}
      />
    );
  }

  if (barns.length === 0) return <ScreenBody>{renderEmptyState()}</ScreenBody>;
  return (
    <ScreenList
      data={barns}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <BarnResultCard barn={item} onPress={() => onOpenBarn(item)} />}
      onEndReached={cursor && !loadPage.errorMessage ? loadPage.run : undefined}
      ListFooterComponent={
        cursor === null ? null : (
          <Box paddingTop="m">
            {loadPage.errorMessage ? (
              <ErrorBanner message={loadPage.errorMessage} onRetry={retrySearch} />
            ) : (
              <SkeletonList />
            )}
          </Box>
        )
      }
    />
  );
}
