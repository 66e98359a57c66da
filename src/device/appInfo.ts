import Constants from 'expo-constants';

export const appVersion = (): string => Constants.expoConfig?.version ?? '';

/** Null in a build that was given none. */
export const feedbackAddress = (): string | null => process.env.EXPO_PUBLIC_FEEDBACK_ADDRESS || null;
