import { useState } from "react";

import { SUPPORT_EMAIL } from "@/constants/configuration";
import { useServices } from "@/hooks/useRuntime";

interface SupportEmail {
  composeEmail: (subject: string, body: string) => void;
  errorMessage: string | undefined;
}

/** Opens a prefilled email to support. Returns null in a build without a support address. */
export function useSupportEmail(): SupportEmail | null {
  const { dialer } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const recipient = SUPPORT_EMAIL;
  if (!recipient) return null;
  const advice = `This device can’t send email. Write to ${recipient} with your name and the barn’s.`;
  return {
    composeEmail: (subject, body) =>
      void dialer
        .composeEmail({ recipient, subject, body })
        .then((isOpened) => setHasFailed(!isOpened)),
    errorMessage: hasFailed ? advice : undefined,
  };
}
