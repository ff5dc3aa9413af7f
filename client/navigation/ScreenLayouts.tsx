// A hidden screen stays mounted. These layouts keep the stores' changes from rendering it.
// `freezeOnBlur` would not: it exempts the screen under the top one, which is usually the tabs.
import { type NavigationState, type ParamListBase, useIsFocused } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { createContext, type ReactNode, use, useEffect, useMemo, useState } from "react";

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

function captureState({ store }: Runtime): FrozenState {
  const deviceState = store.getState();
  const profileStates = deviceState.sessions.map((session) => session.store.getState());
  return { deviceState, profileStates };
}

interface FrozenStateProviderProps {
  isFrozen: boolean;
  children: ReactNode;
}

function FrozenStateProvider({ isFrozen, children }: FrozenStateProviderProps): ReactNode {
  const runtime = useRuntime();
  const parentState = use(FrozenStateContext);
  const state = useMemo(() => (isFrozen ? captureState(runtime) : null), [isFrozen, runtime]);
  return <FrozenStateContext value={state ?? parentState}>{children}</FrozenStateContext>;
}
