import { createBox } from "@shopify/restyle";

import type { Theme } from "@/constants/theme";

export const Box = createBox<Theme>();
