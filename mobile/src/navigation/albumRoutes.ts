export type AlbumStackParamList = {
  Album: undefined;
};

/** The full-screen flows, which cover the tab bar. */
export type AlbumFlowParamList = {
  /** Opens on the entry `id`, and pages through the month of `takenAt`. */
  AlbumViewer: { id: string; takenAt: string };
};
