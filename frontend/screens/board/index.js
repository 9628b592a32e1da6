import { BoardScreen } from "./BoardScreen";

export const boardScreens = {
	Board: { component: BoardScreen, path: "board", icon: "pulse", tab: true },
};
