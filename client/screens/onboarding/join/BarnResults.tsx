import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { RainyPaddockScene } from "@/components/illustrations/RainyPaddockScene";
import { SignpostScene } from "@/components/illustrations/SignpostScene";
import { ScreenBody } from "@/components/layout/ScreenBody";
import { ScreenList } from "@/components/layout/ScreenList";
import { SkeletonList } from "@/components/lists/SkeletonList";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { useRuntime } from "@/hooks/useRuntime";
import { describeQueryError } from "@/lib/core/error-messages";
import { BarnResultCard } from "@/screens/onboarding/join/BarnResultCard";
import { searchBarns } from "@/services/api/sign-up";
import { canFetchNextPage } from "@/services/query-client";
import type { BarnCard } from "@/types/api.generated";

interface BarnResultsProps {
  query: string;
  categoryId: string;
  onOpenBarn: (barn: BarnCard) => void;
  onEnterCode: () => void;
  onRetry: () => void;
}

export function BarnResults({
  query,
  categoryId,
  onOpenBarn,
  onEnterCode,
  onRetry,
}: BarnResultsProps): ReactNode {
  const { accounts } = useRuntime();
  const search = useInfiniteQuery({
    queryKey: ["barns", query, categoryId],
    queryFn: ({ pageParam }: { pageParam?: string }) =>
      searchBarns(accounts.publicApi, { q: query, category: categoryId, cursor: pageParam }),
    initialPageParam: undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
  const barns = search.data?.pages.flatMap(({ items }) => items) ?? [];
  const errorMessage = describeQueryError(search);

  function retrySearch(): void {
    void search.fetchNextPage();
    onRetry();
  }

  function renderEmptyState(): ReactNode {
    if (errorMessage) {
      return (
        <IllustratedMessage
          title="The barn list didn’t load"
          message={errorMessage}
          illustration={<RainyPaddockScene />}
          action={{ label: "Retry", onPress: retrySearch }}
        />
      );
    }
    if (search.isPending) return <SkeletonList />;
    return (
      <IllustratedMessage
        title="No listed barns match"
        message="A barn in its free trial isn’t listed yet. Ask yours for its join code."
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
      onEndReached={canFetchNextPage(search) ? search.fetchNextPage : undefined}
      ListFooterComponent={
        !search.hasNextPage ? null : (
          <Box paddingTop="m">
            {errorMessage ? (
              <ErrorBanner message={errorMessage} onRetry={retrySearch} />
            ) : (
              <SkeletonList />
            )}
          </Box>
        )
      }
    />
  );
}
