import Ionicons from "@expo/vector-icons/Ionicons";
import { Nunito_500Medium } from "@expo-google-fonts/nunito/500Medium";
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold";
import { Nunito_800ExtraBold } from "@expo-google-fonts/nunito/800ExtraBold";
import { ThemeProvider } from "@shopify/restyle";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ErrorBoundary } from "@/components/layout/ErrorBoundary";
import { DARK_THEME, LIGHT_THEME } from "@/constants/theme";
import { RuntimeProvider } from "@/contexts/RuntimeProvider";
import { Navigation } from "@/navigation/Navigation";
import { NavigationErrorBoundary } from "@/navigation/NavigationErrorBoundary";
import type { Services } from "@/services/services";

const FONT_SOURCES = { Nunito_500Medium, Nunito_700Bold, Nunito_800ExtraBold, ...Ionicons.font };

interface AppProps {
  services: Services;
  /** Called with each render error, and with the error of a failed start. */
  onRenderError?: (error: Error) => void;
  /** Rendered over the screens, with access to the runtime. */
  children?: ReactNode;
}

export function App({ services, onRenderError, children }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const theme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
  if (!areFontsLoaded && !fontError) return null;
  return (
    <ThemeProvider theme={theme}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="light" />
          <ErrorBoundary onError={onRenderError}>
            <RuntimeProvider services={services}>
              <NavigationErrorBoundary onError={onRenderError}>
                <Navigation />
                {children}
              </NavigationErrorBoundary>
            </RuntimeProvider>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </ThemeProvider>
  );
}
