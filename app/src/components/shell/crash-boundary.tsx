import { Component, type PropsWithChildren } from "react";
import { t } from "@/i18n/i18n";
import { RetryView } from "../ui/retry-view";
import { Screen } from "../ui/screen";

export class CrashBoundary extends Component<PropsWithChildren, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen>
        <RetryView
          title={t("common.crashed")}
          hint={t("common.crashedHint")}
          onRetry={() => this.setState({ crashed: false })}
        />
      </Screen>
    );
  }
}
