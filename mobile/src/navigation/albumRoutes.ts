export type AlbumStackParamList = {
  Album: undefined;
};

/** The full-screen flows, which cover the tab bar. */
export type AlbumFlowParamList = Record<never, never>;
