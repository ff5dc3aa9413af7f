// A hidden screen stays mounted. These layouts keep the stores' changes from rendering it.
// `freezeOnBlur` would not: it exempts the screen under the top one, which is usually the tabs.
import { type NavigationState, type ParamListBase, useIsFocused } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import {
  createContext,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useLayoutEffect,
  useState,
} from "react";

import { type FrozenState, FrozenStateContext } from "@/contexts/FrozenStateContext";
import { useRuntime } from "@/hooks/useRuntime";
import type { Runtime } from "@/services/runtime";

interface StackScreenLayoutProps {
  navigation: NativeStackNavigationProp<ParamListBase>;
  children: ReactNode;
}

export function StackScreenLayout({ navigation, children }: StackScreenLayoutProps): ReactNode {
  const isFocused = useIsFocused();
  // The back gesture uncovers a screen before it gets the focus.
  const [isUncovered, setIsUncovered] = useState(false);
  useEffect(
    () => navigation.addListener("transitionStart", ({ data }) => setIsUncovered(!data.closing)),
    [navigation],
  );
  return (
    <FrozenStateProvider isFrozen={!isFocused && !isUncovered}>{children}</FrozenStateProvider>
  );
}

// `useNavigationState` misses a tab that is selected through the parameters of the Tabs route.
const SelectedTabKeyContext = createContext<string | undefined>(undefined);

interface TabNavigatorLayoutProps {
  state: NavigationState;
  children: ReactNode;
}

export function TabNavigatorLayout({ state, children }: TabNavigatorLayoutProps): ReactNode {
  const selectedKey = state.routes[state.index]?.key;
  return <SelectedTabKeyContext value={selectedKey}>{children}</SelectedTabKeyContext>;
}

interface TabScreenLayoutProps {
  route: { key: string };
  children: ReactNode;
}

export function TabScreenLayout({ route, children }: TabScreenLayoutProps): ReactNode {
  const isSelected = use(SelectedTabKeyContext) === route.key;
  return <FrozenStateProvider isFrozen={!isSelected}>{children}</FrozenStateProvider>;
}

/** Capturing changes no React state, so hiding a screen does not render it. */
class StateHolder {
  private state: FrozenState | null = null;

  // The React Compiler would memoize a reader of `holder.state` by that value, not by the holder.
  getState(): FrozenState | null {
    return this.state;
  }

  captureState({ store }: Runtime): void {
    const deviceState = store.getState();
    const profileStates = deviceState.sessions.map((session) => session.store.getState());
    this.state = { deviceState, profileStates };
  }
}

interface FrozenStateProviderProps {
  isFrozen: boolean;
  children: ReactNode;
}

function FrozenStateProvider({ isFrozen, children }: FrozenStateProviderProps): ReactNode {
  const runtime = useRuntime();
  const readParentState = use(FrozenStateContext);
  const [holder, setHolder] = useState(() => new StateHolder());
  const [wasFrozen, setWasFrozen] = useState(isFrozen);
  if (isFrozen !== wasFrozen) {
    setWasFrozen(isFrozen);
    // An empty holder changes the context, which makes the screen read the stores again.
    if (!isFrozen) setHolder(new StateHolder());
  }
  useLayoutEffect(() => {
    if (isFrozen) holder.captureState(runtime);
  }, [isFrozen, holder, runtime]);
  const readState = useCallback(
    () => holder.getState() ?? readParentState(),
    [holder, readParentState],
  );
  return <FrozenStateContext value={readState}>{children}</FrozenStateContext>;
}
