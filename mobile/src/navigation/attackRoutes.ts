/** The full-screen flows, which cover the tab bar. */
export type AttackFlowParamList = Record<never, never>;
