import { createContext } from "react";

/** True in the body of a screen whose footer already keeps clear of the bottom inset. */
export const HasFooterContext = createContext(false);
