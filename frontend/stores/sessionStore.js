import { useStore } from "zustand";
import { persistedStore } from "./persistedStore";

export const sessionStore = persistedStore("session", { token: null, user: null });

export const useUser = () => useStore(sessionStore, session => session.user);
