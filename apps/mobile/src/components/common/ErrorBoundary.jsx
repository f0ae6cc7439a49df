import { Component } from "react";
import { Page } from "./Page";
import { RetryCard } from "./QueryContent";

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Page hasBackButton={this.props.hasBackButton}>
        <RetryCard onRetry={() => this.setState({ hasError: false })} />
      </Page>
    );
  }
}
