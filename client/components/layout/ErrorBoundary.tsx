import { Component, type ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { FallenRailScene } from "@/components/illustrations/FallenRailScene";
import { Logo } from "@/components/illustrations/Logo";
import { Header, HeaderText } from "@/components/layout/Header";
import { ScreenBody } from "@/components/layout/ScreenBody";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";

export interface ErrorBoundaryProps {
  onError: ((error: Error) => void) | undefined;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Replaces `children` after a render error, until the user mounts them again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError?.(error);
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Box flex={1} backgroundColor="page">
        <Header>
          <Logo size={38} />
          <HeaderText title="Tackboard" subtitle={undefined} />
        </Header>
        <ScreenBody>
          <IllustratedMessage
            illustration={<FallenRailScene />}
            title="Something went wrong"
            message="What you’ve saved is still there. If this keeps happening, restart Tackboard."
            action={{ label: "Try again", onPress: () => this.setState({ hasFailed: false }) }}
          />
        </ScreenBody>
      </Box>
    );
  }
}
