export type TabParamList = {
  /** The map moves to `focusPlaceIds`, as after a confirm. */
  Map: { focusPlaceIds: string[] } | undefined;
  Lists: undefined;
  Inbox: undefined;
  Trips: undefined;
};

export type TabName = keyof TabParamList;
