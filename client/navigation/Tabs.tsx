import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";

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
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Lesson" component={BookLessonScreen} />
      <Tab.Screen name="Training" component={BookTrainingScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Network" component={NetworkScreen} />
    </Tab.Navigator>
  );
}
