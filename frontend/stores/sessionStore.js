import { useStore } from "zustand";
import { createPersistedStore } from "./persistedStore";

export const sessionStore = createPersistedStore("session", { token: null, user: null });

export const useUser = () => useStore(sessionStore, session => session.user);
