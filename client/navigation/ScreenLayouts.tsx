// A hidden screen stays mounted. These layouts keep the stores' changes from rendering it.
// `freezeOnBlur` would not: it exempts the screen under the top one, which is usually the tabs.
import { type ParamListBase, useIsFocused, useNavigationState } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { type ReactNode, use, useEffect, useMemo, useState } from "react";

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

interface TabScreenLayoutProps {
  route: { key: string };
  children: ReactNode;
}

export function TabScreenLayout({ route, children }: TabScreenLayoutProps): ReactNode {
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === route.key);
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
