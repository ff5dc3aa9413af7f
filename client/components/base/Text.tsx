import { createText } from "@shopify/restyle";

import type { Theme } from "@/constants/theme";

export const Text = createText<Theme>();
