import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Header, type HeaderAction, HeaderButton, HeaderText } from "@/components/layout/Header";
import { ScreenBody, type ScreenBodyProps } from "@/components/layout/ScreenBody";

interface ScreenProps extends ScreenBodyProps {
  title: string;
  subtitle?: string;
  action?: HeaderAction;
}

/** The frame of a screen that opens on top of the tabs. */
export function Screen({ title, subtitle, action, ...bodyProps }: ScreenProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Box flex={1} backgroundColor="page">
      <Header>
        <HeaderButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
        <HeaderText title={title} subtitle={subtitle} />
        {action && <HeaderButton {...action} />}
      </Header>
      <ScreenBody {...bodyProps} />
    </Box>
  );
}
