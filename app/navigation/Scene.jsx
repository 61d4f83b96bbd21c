// On a phone the navigators hide a covered screen themselves.
export const SCENE_PROPS = { screenOptions: { headerShown: false } };
