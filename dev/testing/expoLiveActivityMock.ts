/** expo-live-activity, as its Swift source and ActivityKit behave. Every call is synchronous. */

function createInitialState() {
  return {
    areActivitiesEnabled: true,
    /** What the lock screen shows, by id. An activity outlives the process. */
    activities: new Map(),
    startCount: 0,
    listener: null,
  };
}

export const nativeState = createInitialState();

export function resetNativeState() {
  Object.assign(nativeState, createInitialState());
}

export function getDisplayedTexts() {
  return [...nativeState.activities.values()].map(({ state }) => `${state.title} | ${state.subtitle}`);
}

/** As iOS does after 8 hours: the activity stays visible and ignores updates. */
export function expireActivities() {
  for (const [activityID, activity] of nativeState.activities) {
    activity.isEnded = true;
    nativeState.listener({ activityID, activityState: "ended" });
  }
}

function getActivity(id) {
  if (!nativeState.activities.has(id)) throw new Error(`Activity with ID '${id}' not found`);
  return nativeState.activities.get(id);
}

export const liveActivityModule = {
  addActivityUpdatesListener(listener) {
    nativeState.listener = listener;
  },
  startActivity(state) {
    if (!nativeState.areActivitiesEnabled) throw new Error("Live Activities are currently disabled");
    nativeState.startCount += 1;
    const id = `activity-${nativeState.startCount}`;
    nativeState.activities.set(id, { state, isEnded: false });
    return id;
  },
  updateActivity(id, state) {
    const activity = getActivity(id);
    if (!activity.isEnded) activity.state = state;
  },
  stopActivity(id) {
    getActivity(id);
    nativeState.activities.delete(id);
  },
};
