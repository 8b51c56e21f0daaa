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
  if (failure.code === "offline")
    return <Notice icon="cloud-offline" title={title} message={advice} />;
  return <Notice icon="alert-circle" tone="error" title={title} message={advice} />;
}
