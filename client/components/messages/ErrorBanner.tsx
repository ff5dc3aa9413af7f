import type { ReactNode } from "react";

import { Banner } from "@/components/messages/Banner";

interface ErrorBannerProps {
  /** Nothing is shown while this is undefined. */
  message: string | undefined;
  onRetry?: () => void;
}

export function ErrorBanner({ message, onRetry }: ErrorBannerProps): ReactNode {
  if (message === undefined) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      message={message}
      action={onRetry && { label: "Retry", onPress: onRetry }}
    />
  );
}
