export type PlanStackParamList = {
  Plan: undefined;
};

/** The full-screen flows, which cover the tab bar. */
export type PlanFlowParamList = Record<never, never>;
