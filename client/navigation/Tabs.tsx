import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";

import { TabNavigatorLayout, TabScreenLayout } from "@/navigation/ScreenLayouts";
import { TabBar } from "@/navigation/TabBar";
import { BookLessonScreen } from "@/screens/booking/lesson/BookLessonScreen";
import { BookTrainingScreen } from "@/screens/booking/training/BookTrainingScreen";
import { HistoryScreen } from "@/screens/history/HistoryScreen";
import { HomeScreen } from "@/screens/home/HomeScreen";
import { NetworkScreen } from "@/screens/network/roster/NetworkScreen";
import type { TabRoutes } from "@/types/routes";

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      layout={(props) => <TabNavigatorLayout {...props} />}
      screenLayout={(props) => <TabScreenLayout {...props} />}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Lesson" getComponent={() => BookLessonScreen} />
      <Tab.Screen name="Training" getComponent={() => BookTrainingScreen} />
      <Tab.Screen name="History" getComponent={() => HistoryScreen} />
      <Tab.Screen name="Network" getComponent={() => NetworkScreen} />
    </Tab.Navigator>
  );
}
