import { create } from "zustand";

export const useSession = create(() => ({ started: false, userId: null, isOnStation: false }));

export const ownId = () => useSession.getState().userId;

/** `lostAt` is when the server was last heard from, and null while it can be reached. */
export const useConnection = create(() => ({ lostAt: null }));
