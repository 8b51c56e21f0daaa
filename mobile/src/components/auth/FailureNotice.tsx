import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import type { AccountFailure } from "../../hooks/useAccountRequest";
import { Notice } from "../common/Notice";

interface FailureNoticeProps {
  title: string;
  failure: AccountFailure | null;
}

/** Renders nothing without a `failure`, and announces a new one to screen readers. */
export function FailureNotice({ title, failure }: FailureNoticeProps): ReactNode {
  const advice = failure?.advice;

  useEffect(() => {
    if (advice) AccessibilityInfo.announceForAccessibility(`${title}. ${advice}`);
  }, [title, advice]);

  if (!failure) return null;
  const icon = failure.code === "offline" ? "cloud-offline" : "alert-circle";
  return <Notice icon={icon} tone="error" title={title} message={advice} />;
}
