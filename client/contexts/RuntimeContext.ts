import { createContext } from "react";

import type { Runtime } from "@/services/runtime";

export const RuntimeContext = createContext<Runtime | null>(null);
