import {create} from 'zustand';

/** `user` is null when signed out. `isFirstRun` lasts from onboarding to the next launch. */
export const useSession = create(() => ({user: null, isFirstRun: false}));

export const useUser = () => useSession(state => state.user);
